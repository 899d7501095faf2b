import { BYTES_PER_MEGABYTE } from '../i18n';

// The server enforces these limits. The app checks them first, so that it sends nothing in vain.

export const MAX_PROMPT_CODE_POINTS = { image: 1000, video: 1000, music: 500 } as const;
export const MAX_LYRICS_CODE_POINTS = 3000;

export const MAX_FILE_MEGABYTES = { pdf: 20, photo: 25, audio: 100 } as const;

export function getMaxFileBytes(fileType: keyof typeof MAX_FILE_MEGABYTES): number {
  return MAX_FILE_MEGABYTES[fileType] * BYTES_PER_MEGABYTE;
}

/** The value of full amplitude in the `waveform` of a song or a transcript. */
export const MAX_WAVEFORM_LEVEL = 100;
