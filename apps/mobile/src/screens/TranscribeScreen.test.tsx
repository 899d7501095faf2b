import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildDeviceFile,
  buildErrorResponse,
  buildJob,
  buildQuota,
  createTestStore,
  renderScreen,
} from '../../test';
import {
  audioRecordingAdded,
  changesReceived,
  selectAudioRecordings,
  selectPaywallRequest,
} from '../state';
import { TranscribeScreen } from './TranscribeScreen';

const recording = {
  id: 'recording-1',
  createdAt: '2027-01-05T10:00:00Z',
  durationSec: 90,
  file: { path: 'audio/1.m4a', name: '1.m4a', mimeType: 'audio/mp4', sizeBytes: 1000 },
  jobId: null,
};

async function importAudio(durationSec, data = {}) {
  const result = renderScreen(TranscribeScreen, { data });
  result.services.filePicker.pickFile.mockResolvedValue({
    status: 'picked',
    file: buildDeviceFile(),
  });
  result.services.audioPlayer.measureDuration.mockResolvedValue(durationSec);
  fireEvent.press(await screen.findByTestId('transcribe-import'));
  await screen.findByTestId('transcribe-submit');
  return result;
}

function renderWithRecording(overrides = {}) {
  const testStore = createTestStore();
  testStore.store.dispatch(audioRecordingAdded({ ...recording, ...overrides }));
  return renderScreen(TranscribeScreen, { testStore });
}

test('the cost is stated in started minutes before the upload', async () => {
  const { server } = await importAudio(121);

  expect(screen.getByText('Uses 3 of your 10 minutes today')).toBeOnTheScreen();
  expect(server.getRequests('POST /transcripts')).toEqual([]);
});

test('audio longer than the remaining quota offers its first minutes', async () => {
  await importAudio(25 * 60);

  expect(screen.getByText('Transcribe the first 10 minutes')).toBeEnabled();
});

test('Transcribe opens the Paywall when no minute is left', async () => {
  const { store } = await importAudio(60, { quota: buildQuota({ transcriptionMinute: 10 }) });

  fireEvent.press(screen.getByTestId('transcribe-submit'));

  expect(selectPaywallRequest(store.getState())).toEqual({ quotaType: 'transcriptionMinute' });
});

test('audio over 60 minutes cannot be submitted', async () => {
  await importAudio(61 * 60);

  expect(screen.getByText('Max 60 minutes')).toBeOnTheScreen();
  expect(screen.getByTestId('transcribe-submit')).toBeDisabled();
});

test('a file over 100 MB is refused', async () => {
  const { services } = renderScreen(TranscribeScreen);
  services.filePicker.pickFile.mockResolvedValue({ status: 'tooLarge' });
  fireEvent.press(await screen.findByTestId('transcribe-import'));

  expect(await screen.findByText('Max 100 MB')).toBeOnTheScreen();
});

test('a 402 replaces an unknown duration with the measured one', async () => {
  const { server } = await importAudio(null);
  server.respond(
    'POST /transcripts',
    buildErrorResponse(402, 'quota_exceeded', { durationSec: 900 })
  );
  fireEvent.press(screen.getByTestId('transcribe-submit'));

  expect(
    await screen.findByText('This needs 15 min. You have 10 min left today.')
  ).toBeOnTheScreen();
});

test('a failed upload keeps the recording on the device', async () => {
  const { server, store } = renderWithRecording();
  server.respond('POST /transcripts', buildErrorResponse(500, 'internal_error'));
  fireEvent.press(await screen.findByTestId('device-recording'));
  fireEvent.press(screen.getByTestId('transcribe-submit'));

  await screen.findByTestId('transcribe-error');
  expect(selectAudioRecordings(store.getState())).toEqual([recording]);
});

test.each([
  ['links a recording to a job that covers it', 2, expect.any(String)],
  ['keeps a recording apart from a job that covers only its start', 1, null],
])('%s', async (_title, quotaCost, jobId) => {
  const { server, store, getCurrentRoute } = renderWithRecording();
  server.respond('POST /transcripts', buildJob({ type: 'transcription', quotaCost }));
  fireEvent.press(await screen.findByTestId('device-recording'));

  fireEvent.press(screen.getByTestId('transcribe-submit'));

  await waitFor(() => expect(getCurrentRoute().name).toBe('JobProgress'));
  expect(selectAudioRecordings(store.getState())).toMatchObject([{ jobId }]);
});

test('a recording is deleted from the device once its transcript exists', async () => {
  const job = buildJob({ type: 'transcription', status: 'succeeded' });
  const { store, services } = renderWithRecording({ jobId: job.id });
  await screen.findByTestId('device-recording');
  act(() => store.dispatch(changesReceived({ jobs: [job] })));

  await waitFor(() => expect(services.files.deleteFile).toHaveBeenCalledWith(recording.file));
});
