import { CachesDirectoryPath, exists, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from './Sharing';

/** The library's Android file provider exposes the cache directory, not the documents directory. */
const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;

async function removeSharedFiles(): Promise<void> {
  if (await exists(SHARED_DIRECTORY)) await unlink(SHARED_DIRECTORY);
}

export const nativeSharing: Sharing = {
  // The file outlives the call, because on Android the receiving app reads it afterwards.
  async shareFile({ fileName, mimeType, text }) {
    const path = `${SHARED_DIRECTORY}/${fileName}`;
    await removeSharedFiles();
    await mkdir(SHARED_DIRECTORY);
    await writeFile(path, text, 'utf8');
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  },
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  removeSharedFiles,
};
