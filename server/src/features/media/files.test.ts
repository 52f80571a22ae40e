import { prepareMediaDirectory } from './files';

test('refuses a media directory that cannot be created, naming the variable', async () => {
  await expect(prepareMediaDirectory('package.json/uploads')).rejects.toThrow('MEDIA_DIRECTORY=package.json/uploads');
});
