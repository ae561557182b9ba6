import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickFile } from '../types';

/** Offers every file, since Android's providers report no consistent MIME type for CSV. */
export const pickDeviceFile: PickFile = async (assertSize) => {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return null;
  const cachedCopy = new File(asset.uri);
  try {
    assertSize(cachedCopy.size);
    return { name: asset.name, bytes: await cachedCopy.bytes() };
  } finally {
    // The copy holds students' last names.
    cachedCopy.delete();
  }
};
