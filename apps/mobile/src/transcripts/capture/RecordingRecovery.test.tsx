import { fireEvent, screen } from '@testing-library/react-native';

import { buildDeviceFile, createFakeServices, renderScreen } from '../../../test';
import { selectAudioRecordings } from '../../state';
import { RecordingRecovery } from './RecordingRecovery';

const recoveredAudio = {
  file: buildDeviceFile(),
  durationSec: 90,
  createdAt: '2027-01-05T10:00:00Z',
};

function renderRecovery(entry: typeof recoveredAudio | null) {
  const services = createFakeServices();
  services.audioRecorder.recoverRecordings.mockResolvedValue([entry]);
  return renderScreen(RecordingRecovery, { services });
}

it('stores an interrupted recording under its own date', async () => {
  const { store } = renderRecovery(recoveredAudio);

  await screen.findByText('An interrupted recording was saved.');

  expect(selectAudioRecordings(store.getState())).toMatchObject([
    { durationSec: 90, createdAt: recoveredAudio.createdAt },
  ]);
});

it('offers to open the recovered recording', async () => {
  const { getCurrentRoute } = renderRecovery(recoveredAudio);

  fireEvent.press(await screen.findByText('View'));

  expect(getCurrentRoute()?.name).toBe('Transcribe');
});

it('reports a recording that cannot be recovered', async () => {
  renderRecovery(null);

  expect(await screen.findByText(/interrupted and couldn't be saved/)).toBeOnTheScreen();
});
