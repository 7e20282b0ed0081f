import type { FilePicker, PickedFile } from '../../src/services/filePicker/FilePicker';

export class FakeFilePicker implements FilePicker {
  /** The content of the file that the user picks. Null cancels the picker. */
  nextText: string | null = null;

  async pickTextFile(maxBytes: number): Promise<PickedFile> {
    if (this.nextText === null) return { status: 'cancelled' };
    if (Buffer.byteLength(this.nextText) > maxBytes) return { status: 'tooLarge' };
    return { status: 'picked', text: this.nextText };
  }
}
