import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileSharing, SharedFile } from '../ports/file-sharing';
import { hasErrorCode } from './error-code';

// The receiving app can read the file after shareAsync resolves, so it is deleted only by the next share.
async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const directory = new Directory(Paths.cache, 'shared-files');
  if (directory.exists) directory.delete();
  directory.create();

  const file = new File(directory, name);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

async function saveToPickedDirectory({ name, mimeType, bytes }: SharedFile): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    directory.createFile(name, mimeType).write(bytes);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return false;
    throw error;
  }
}

export function createNativeFileSharing(): FileSharing {
  return {
    shareFile,
    async saveFile(file) {
      if (Platform.OS === 'android') return saveToPickedDirectory(file);

      // iOS saves through the share sheet ("Save Image", "Save to Files") and does not report the user's choice.
      await shareFile(file);
      return false;
    },
  };
}
