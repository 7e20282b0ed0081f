import type { SharedFile, Sharing } from '../../src/services/sharing/Sharing';

export class FakeSharing implements Sharing {
  sharedFiles: SharedFile[] = [];
  readonly sharedTexts: string[] = [];

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async removeSharedFiles(): Promise<void> {
    this.sharedFiles = [];
  }
}
