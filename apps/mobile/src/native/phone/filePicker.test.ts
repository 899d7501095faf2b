import { keepLocalCopy, pick } from '@react-native-documents/picker';

import * as fileSystem from '../../../test/fakeFileSystem';
import { filePicker } from './filePicker';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('../../../test/fakeFileSystem'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'application/pdf' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const CONTENT_URI = 'content://documents/document/msf%3A42';
const LOCAL_URI = 'file:///app/cache/1/My%20notes.pdf';

function pickDocument(size: number | null) {
  const document = { uri: CONTENT_URI, name: 'My notes.pdf', type: 'application/pdf', size };
  (pick as jest.Mock).mockResolvedValue([document]);
}

beforeEach(() => {
  fileSystem.resetFileSystem();
  pickDocument(2048);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'success', sourceUri: CONTENT_URI, localUri: LOCAL_URI }]);
});

it('returns a local copy of a content:// document', async () => {
  expect(await filePicker.pickFile('pdf', 2048)).toEqual({
    status: 'picked',
    file: { uri: LOCAL_URI, name: 'My notes.pdf', mimeType: 'application/pdf', sizeBytes: 2048 },
  });
  expect(fileSystem.stat).toHaveBeenCalledWith('/app/cache/1/My notes.pdf');
});

it('refuses an oversized file without copying it', async () => {
  expect(await filePicker.pickFile('pdf', 2047)).toEqual({ status: 'tooLarge' });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('refuses an oversized file whose provider reports no size', async () => {
  pickDocument(null);

  expect(await filePicker.pickFile('pdf', 2047)).toEqual({ status: 'tooLarge' });
});

it('reports a closed picker as canceled', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFile('pdf', 2048)).toEqual({ status: 'canceled' });
});

it('fails when the document cannot be copied', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri: CONTENT_URI, copyError: 'offline' }]);

  expect(await filePicker.pickFile('pdf', 2048)).toEqual({ status: 'failed' });
});
