import { getDocumentAsync } from 'expo-document-picker';
import type { PickFile } from '@/services/types';

/** The picker runs in a browser, but expo-file-system cannot read its result there. */
export const pickBrowserFile: PickFile = async (assertSize) => {
  const { assets } = await getDocumentAsync();
  const file = assets?.[0]?.file;
  if (!file) return null;
  assertSize(file.size);
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
};
