import { test } from '../support';
import { updateDevice } from '../support/device';
import { buildWav, importAudio, startRecording } from '../support/transcripts';

test('transcripts', async ({ app, capture, page }) => {
  await app.signIn({ usage: { transcriptionMinute: 8 } });
  await page.getByTestId('tool-transcribe').click();
  await capture('start');
  await updateDevice(page, { microphone: 'blocked' });
  await page.getByTestId('transcribe-record').click();
  await capture('microphone-denied');

  await updateDevice(page, { microphone: 'granted' });
  await startRecording(page);
  await capture('recording');
  await page.getByTestId('recording-stop').click();
  await page.getByTestId('transcribe-submit').waitFor();
  await capture('review');
  await page.getByTestId('transcribe-later').click();
  await importAudio(page, 'Lecture 7.wav', buildWav(200));
  await page.getByTestId('transcribe-submit').waitFor();
  await capture('over-quota');

  await page.getByTestId('transcribe-submit').click();
  await page.getByTestId('job-status').waitFor();
  await capture('progress');
  await page.getByTestId('segment').nth(2).click();
  await capture('transcript');
  await page.getByTestId('transcript-menu').click();
  await capture('menu');
  await page.getByTestId('transcript-rename').click();
  await page.getByTestId('dialog-input').waitFor();
  await capture('rename');
  await page.getByTestId('dialog-cancel').click();
  await page.getByTestId('transcript-screen').getByTestId('header-back').click();
  await updateDevice(page, { isOffline: true });
  await capture('lists-offline');
});
