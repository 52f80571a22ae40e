import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { createSchools } from '../../../test/factories/schools';
import { setUpTestServer } from '../../../test/server/test-server';

const server = setUpTestServer();

function runAdmin(...commandArguments: string[]) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/src/admin.ts', ...commandArguments], {
    env: { ...process.env, DATABASE_URL: server.context.config.databaseUrl },
  });
}

test('preview-results prints each row with the codes of its schools', async () => {
  await createSchools(server, [{ name: '桜川市立東中学校', code: 'C100000000009' }]);
  const sheetPath = path.join(server.context.config.mediaDirectory, 'sheet.txt');
  await writeFile(sheetPath, '1\t桜川東\t金賞');

  const { stdout } = await runAdmin(
    'preview-results',
    sheetPath,
    '--prefecture',
    '埼玉県',
    '--group-type',
    'junior_high',
  );

  expect(JSON.parse(stdout)).toMatchObject({
    rows: [{ lineNumber: 1, matchStatus: 'matched', schoolCodes: ['C100000000009'], award: 'gold', freePiece: null }],
    errors: [],
  });
});

test('a failed command prints one line and exits with code 1', async () => {
  await expect(runAdmin('grant-editor', 'nobody@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: 'No user has the address nobody@example.com: sign up in the app first.\n',
  });
});
