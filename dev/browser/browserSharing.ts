import type { SharedFile, Sharing } from '../../src/services/sharing/Sharing';

async function downloadFile({ fileName, mimeType, text }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads whatever the phone would share. */
export const browserSharing: Sharing = {
  shareFile: downloadFile,
  shareText: (text) => downloadFile({ fileName: 'shared.txt', mimeType: 'text/plain', text }),
  removeSharedFiles: () => Promise.resolve(),
};
