import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from '../types';

/** Deletes the previous export, since exports hold student names, and returns the next one's path. */
export function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

export const deviceFileSharing: FileSharing = {
  async createTextFile(text, fileName) {
    const file = prepareExportFile(fileName);
    await file.write(text);
    return file.uri;
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
