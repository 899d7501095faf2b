/** Replaces @dr.pogodin/react-native-fs in the tests of the phone services. */
export const CachesDirectoryPath = '/app/cache';
export const DocumentDirectoryPath = '/app/files';
export const ExternalCachesDirectoryPath = '/external/cache';
export const TemporaryDirectoryPath = '/app/tmp';

export const appendFile = jest.fn();
export const downloadFile = jest.fn();
export const exists = jest.fn();
export const getFSInfo = jest.fn();
export const mkdir = jest.fn();
export const moveFile = jest.fn();
export const read = jest.fn();
export const readDir = jest.fn();
export const stat = jest.fn();
export const unlink = jest.fn();
export const writeFile = jest.fn();

/** Clears the calls of every mock in the test file, and restores a disk with free space. */
export function resetFileSystem(): void {
  jest.clearAllMocks();
  exists.mockResolvedValue(true);
  getFSInfo.mockResolvedValue({ freeSpace: 10 * 1024 ** 3 });
  moveFile.mockResolvedValue(undefined);
  readDir.mockResolvedValue([]);
  stat.mockResolvedValue({ size: 2048 });
  unlink.mockResolvedValue(undefined);
}
