import type { FileSystem } from '../services/storage/FileSystem';
import type { KeyValueStore } from '../services/storage/KeyValueStore';

/** A file system that keeps each file under its path in a key-value store. */
export class KeyValueFileSystem implements FileSystem {
  constructor(private readonly files: KeyValueStore) {}

  readText(path: string): Promise<string | null> {
    return this.files.getItem(path);
  }

  writeText(path: string, text: string): Promise<void> {
    return this.files.setItem(path, text);
  }

  async listNames(directoryPath: string): Promise<string[]> {
    const paths = await this.listPathsUnder(directoryPath);
    return [
      ...new Set(paths.map((path) => path.slice(directoryPath.length + 1).replace(/\/.*/, ''))),
    ];
  }

  async move(sourcePath: string, destinationPath: string): Promise<void> {
    const text = await this.readText(sourcePath);
    if (text === null) throw new Error(`sourcePath ${sourcePath} does not exist`);
    await this.writeText(destinationPath, text);
    await this.files.removeItem(sourcePath);
  }

  async remove(path: string): Promise<void> {
    for (const filePath of [path, ...(await this.listPathsUnder(path))]) {
      await this.files.removeItem(filePath);
    }
  }

  private async listPathsUnder(directoryPath: string): Promise<string[]> {
    return (await this.files.getAllKeys()).filter((path) => path.startsWith(`${directoryPath}/`));
  }
}
