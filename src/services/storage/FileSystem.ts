/** Text files in the app's documents directory. Paths are relative and use `/`. */
export interface FileSystem {
  /** Resolves to null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Creates missing parent directories. The write is not atomic. */
  writeText(path: string, text: string): Promise<void>;
  /** Returns the names of a directory's entries, or none when it does not exist. */
  listNames(directoryPath: string): Promise<string[]>;
  /** `destinationPath` must not exist. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing path is not an error. */
  remove(path: string): Promise<void>;
}
