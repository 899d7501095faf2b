import type { Page } from '@playwright/test';

const SAMPLE_RATE_HZ = 8000;
const PHRASE_PERIOD_SEC = 5;
const PHRASE_DURATION_SEC = 4;

/** Builds 8-bit mono WAV audio: tones with pauses, which the stand-in transcribes as sentences. */
export function buildWav(durationSec: number): Buffer {
  const samples = Uint8Array.from({ length: durationSec * SAMPLE_RATE_HZ }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const isPause = timeSec % PHRASE_PERIOD_SEC >= PHRASE_DURATION_SEC;
    const amplitude = isPause ? 0 : 60 + 40 * Math.sin(timeSec * 1.7);
    return 128 + amplitude * Math.sin(2 * Math.PI * 220 * timeSec);
  });
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(header.length - 8 + samples.length, 4);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ, 28); // Bytes per second
  header.writeUInt16LE(1, 32); // Bytes per frame
  header.writeUInt16LE(8, 34); // Bits per sample
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

/** Presses "Import audio" on the Transcribe screen and chooses the file. */
export async function importAudio(page: Page, name: string, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('transcribe-import').click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** Transcribes 30 seconds of audio, from Home to the open transcript. */
export async function createTranscript(page: Page): Promise<void> {
  await page.getByTestId('tool-transcribe').click();
  await importAudio(page, 'Lecture 7.WAV', buildWav(30));
  await page.getByTestId('transcribe-submit').click();
  await page.getByTestId('segment').first().waitFor();
}

/** Presses Record on the Transcribe screen, and returns once the timer has advanced. */
export async function startRecording(page: Page): Promise<void> {
  await page.getByTestId('transcribe-record').click();
  const initialTime = await page.getByTestId('recording-timer').innerText();
  await page.getByTestId('recording-timer').filter({ hasNotText: initialTime }).waitFor();
}
