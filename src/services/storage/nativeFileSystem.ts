import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileSystem } from './FileSystem';

function resolvePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

export const nativeFileSystem: FileSystem = {
  async readText(path) {
    return (await exists(resolvePath(path))) ? readFile(resolvePath(path), 'utf8') : null;
  },
  async writeText(path, text) {
    const filePath = resolvePath(path);
    await mkdir(filePath.slice(0, filePath.lastIndexOf('/')));
    await writeFile(filePath, text, 'utf8');
  },
  async listNames(directoryPath) {
    return (await exists(resolvePath(directoryPath))) ? readdir(resolvePath(directoryPath)) : [];
  },
  move: (sourcePath, destinationPath) =>
    moveFile(resolvePath(sourcePath), resolvePath(destinationPath)),
  async remove(path) {
    if (await exists(resolvePath(path))) await unlink(resolvePath(path));
  },
};
