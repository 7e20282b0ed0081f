import type { FilePicker } from '../../src/services/filePicker/FilePicker';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async pickTextFile(maxBytes) {
    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };
    return file.size > maxBytes
      ? { status: 'tooLarge' }
      : { status: 'picked', text: await file.text() };
  },
};
