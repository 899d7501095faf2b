import { expect, test } from './support';
import { sendMessage, waitForAnswer } from './support/chat';
import { listDeviceLog, updateDevice } from './support/device';
import { recordScreen } from './support/recorder';
import { buildWav, createTranscript, importAudio, startRecording } from './support/transcripts';

test('acceptance check 7: a denied microphone is explained, with a settings link', async ({
  app,
  page,
}) => {
  await app.signIn();
  await updateDevice(page, { microphone: 'blocked' });
  await page.getByTestId('tool-transcribe').click();
  await page.getByRole('button', { name: 'Record', exact: true }).click();

  await expect(page.getByText(/microphone/i)).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).click();
  expect(await listDeviceLog(page, 'settings')).toHaveLength(1);
});

test('tapping a segment plays the audio from its timestamp', async ({ app, page }) => {
  await app.signIn();
  await createTranscript(page);
  await page.getByTestId('segment').nth(4).click();

  await expect(page.getByTestId('transcript-position')).toHaveText(/0:2[1-9]/);
});

test('a transcript is shared as a subtitle file', async ({ app, page }) => {
  await app.signIn();
  await createTranscript(page);
  await page.getByTestId('transcript-menu').click();
  await page.getByText('Share as subtitles (SRT)').click();

  await expect
    .poll(() => listDeviceLog(page, 'share'))
    .toMatchObject([{ name: expect.stringMatching(/^Lecture 7.*\.srt$/) }]);
});

test('audio over the remaining quota is transcribed for its first minutes', async ({
  app,
  page,
}) => {
  await app.signIn({ usage: { transcriptionMinute: 9 } });
  await page.getByTestId('tool-transcribe').click();
  await importAudio(page, 'Meeting.wav', buildWav(150));
  await page.getByRole('button', { name: 'Transcribe the first 1 minute' }).click();

  await expect(page.getByTestId('transcript-screen')).toContainText('· 1:00');
});

test('a recording made offline is still listed after a restart', async ({ app, page }) => {
  await app.signIn();
  await page.getByTestId('tool-transcribe').click();
  await updateDevice(page, { isOffline: true });
  await startRecording(page);
  await page.getByTestId('recording-stop').click();
  await expect(page.getByTestId('transcribe-submit')).toBeDisabled();

  await app.open();
  await page.getByTestId('tool-transcribe').click();
  await expect(page.getByTestId('device-recording')).toHaveCount(1);
});

test('chain: screen recording, transcript, question', async ({ app, page }) => {
  await app.signIn();
  await page.getByTestId('tool-recorder').click();
  await page.getByRole('switch').check();
  await recordScreen(page, 4);
  await page.getByTestId('recorder-stop').click();
  await page.getByTestId('next-transcribe').click();
  await page.getByTestId('transcribe-submit').click();
  await page.getByTestId('transcript-ask').click();
  await sendMessage(page, 'What is this about?');
  await waitForAnswer(page);

  await expect(page.getByTestId('citation-chip').first()).toHaveText(/0:0\d/);
});
