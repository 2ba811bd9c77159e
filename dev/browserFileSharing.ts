import type { FileSharing } from '../src/services/types';

/** Browsers have no file system for the app, so the file is downloaded and no copy remains. */
export const browserFileSharing: FileSharing = {
  async shareJsonFile(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  deleteSharedFiles: async () => undefined,
};
