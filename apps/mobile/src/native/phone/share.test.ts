import Share from 'react-native-share';

import { buildDeviceFile } from '../../../test/fakeServices';
import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('shares the file itself', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: '' });

  expect(await share.shareFile(buildDeviceFile({ uri: 'file:///a%20b.pdf' }))).toBe('completed');
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///a%20b.pdf', type: 'application/pdf' })
  );
});

it('reports a dismissed share sheet as canceled', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: false, message: '' });

  expect(await share.shareText('text')).toBe('canceled');
});

it('reports a native error as failed', async () => {
  jest.mocked(Share.open).mockRejectedValue(new Error('no activity'));

  expect(await share.shareText('text')).toBe('failed');
});
