export interface SharedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** The system share sheet. Dismissing it is not an error. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Removes the temporary copies that `shareFile` made. */
  removeSharedFiles(): Promise<void>;
}
