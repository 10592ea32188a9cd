import { EMITTER_METHODS } from './nativeEvents';

const FILE_SIZE_BYTES = 200_000;

/** RNFSManager, over a set of paths. */
export function createFileSystemModule() {
  const filePaths = new Set<string>();
  const emptyFilePaths = new Set<string>();
  const directoryPaths = new Set(['/files', '/cache']);
  const modifiedSecByPath = new Map<string, number>();

  return {
    ...EMITTER_METHODS,
    filePaths,
    createEmptyFile(path: string) {
      filePaths.add(path);
      emptyFilePaths.add(path);
    },
    RNFSDocumentDirectoryPath: '/files',
    RNFSTemporaryDirectoryPath: '/cache',
    exists: async (path: string) => filePaths.has(path) || directoryPaths.has(path),
    mkdir: jest.fn(async (path: string) => {
      directoryPaths.add(path);
    }),
    moveFile: jest.fn(async (sourcePath: string, destinationPath: string) => {
      filePaths.delete(sourcePath);
      filePaths.add(destinationPath);
      modifiedSecByPath.set(destinationPath, Date.now() / 1000);
    }),
    unlink: jest.fn(async (path: string) => {
      if (!filePaths.delete(path)) {
        throw new Error('File does not exist');
      }
    }),
    async readDir(directoryPath: string) {
      if (!directoryPaths.has(directoryPath)) {
        throw new Error('Directory does not exist');
      }
      return [...filePaths]
        .filter(path => path.startsWith(`${directoryPath}/`))
        .map(path => ({
          path,
          name: path.slice(directoryPath.length + 1),
          size: emptyFilePaths.has(path) ? 0 : FILE_SIZE_BYTES,
          mtime: modifiedSecByPath.get(path),
        }));
    },
  };
}
