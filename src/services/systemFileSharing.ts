import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from './types';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const systemFileSharing: FileSharing = {
  // The file outlives the share sheet, because on Android the receiving app reads it later.
  async shareJsonFile(fileName, json) {
    const directory = getExportDirectory();
    directory.create({ idempotent: true });

    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
