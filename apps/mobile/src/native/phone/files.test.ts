import { saveDocuments } from '@react-native-documents/picker';
import { Image } from 'expo-image';

import * as fileSystem from '../../../test/fakeFileSystem';
import { buildDeviceFile } from '../../../test/fakeServices';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../../../test/fakeFileSystem'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  saveDocuments: jest.fn(),
}));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const DESCRIPTION = { name: 'song.mp3', mimeType: 'audio/mpeg' };

beforeEach(fileSystem.resetFileSystem);

describe('storeFile', () => {
  it('decodes a percent-encoded URI before moving the file', async () => {
    await files.storeFile(
      buildDeviceFile({ uri: 'file:///cache/caf%C3%A9%20100%25.pdf' }),
      'a.pdf'
    );

    expect(fileSystem.moveFile).toHaveBeenCalledWith(
      '/cache/café 100%.pdf',
      '/app/files/stored/a.pdf'
    );
  });

  it('returns a relative path and no URI', async () => {
    const { uri, ...metadata } = buildDeviceFile();

    const result = await files.storeFile({ uri, ...metadata }, 'notes/a.pdf');

    expect(result).toEqual({ status: 'written', file: { ...metadata, path: 'notes/a.pdf' } });
  });

  it('reports a full disk and deletes the partial copy', async () => {
    fileSystem.moveFile.mockRejectedValue(new Error('ENOSPC'));
    fileSystem.getFSInfo.mockResolvedValue({ freeSpace: 0 });

    expect(await files.storeFile(buildDeviceFile(), 'a.pdf')).toEqual({ status: 'storageFull' });
    expect(fileSystem.unlink.mock.calls).toEqual([['/app/files/stored/a.pdf']]);
  });
});

it('resolves a stored path to a percent-encoded URI', () => {
  const file = files.resolveFile({ ...DESCRIPTION, sizeBytes: 1, path: 'songs/My #1.mp3' });

  expect(file.uri).toBe('file:///app/files/stored/songs/My%20%231.mp3');
});

it('fails a download that the server refuses', async () => {
  fileSystem.downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 403 }) });

  expect(await files.downloadFile('https://media.test/a', DESCRIPTION)).toEqual({
    status: 'failed',
  });
});

describe('writeFile', () => {
  it('keeps a name with path separators inside its cache directory', async () => {
    await files.writeFile('text', { ...DESCRIPTION, name: '../a/b.srt' });

    expect(fileSystem.writeFile.mock.calls[0][0]).toMatch(/^\/app\/cache\/[\w-]+\/__a_b\.srt$/);
  });

  it('shortens a long name and keeps its extension', async () => {
    await files.writeFile('text', { ...DESCRIPTION, name: '😀'.repeat(200) + '.srt' });

    const fileName = fileSystem.writeFile.mock.calls[0][0].split('/').at(-1);
    expect(fileName).toBe('😀'.repeat(56) + '.srt');
  });
});

it.each([
  ['OPERATION_CANCELED', 'canceled'],
  ['NULL_PRESENTER', 'failed'],
])('reports the export error %s as %s', async (code, expectedOutcome) => {
  jest.mocked(saveDocuments).mockRejectedValue({ code });

  expect(await files.exportFile(buildDeviceFile())).toBe(expectedOutcome);
});

it('clears stored files, every cache directory and the image cache', async () => {
  fileSystem.readDir.mockImplementation(async directory => [{ path: directory + '/entry' }]);

  await files.clear();

  expect(fileSystem.unlink.mock.calls.flat()).toEqual([
    '/app/files/stored',
    '/app/cache/entry',
    '/app/tmp/entry',
    '/external/cache/entry',
  ]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
