export type PickedFile =
  { status: 'picked'; text: string } | { status: 'tooLarge' } | { status: 'cancelled' };

export interface FilePicker {
  /** Reads the chosen file as UTF-8. A file over `maxBytes` is not read. Rejects if reading fails. */
  pickTextFile(maxBytes: number): Promise<PickedFile>;
}
