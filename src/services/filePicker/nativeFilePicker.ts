import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from './FilePicker';

export const nativeFilePicker: FilePicker = {
  async pickTextFile(maxBytes) {
    // There is no type filter, because messaging apps often save JSON under a generic MIME type.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return { status: 'cancelled' };

    // The size comes from the cached copy, because `asset.size` is optional on Android.
    const cachedPath = decodeURIComponent(asset.uri.replace('file://', ''));
    try {
      if ((await stat(cachedPath)).size > maxBytes) return { status: 'tooLarge' };
      return { status: 'picked', text: await readFile(cachedPath, 'utf8') };
    } finally {
      await unlink(cachedPath);
    }
  },
};
