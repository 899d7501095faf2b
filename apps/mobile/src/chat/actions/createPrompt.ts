import { createPreviewText } from '../../markdown';

const COMPLETE_SENTENCES_PATTERN = /^.*(?:[.!?؟।](?=\s)|[。！？])/;

/** Turns an answer into a prompt of at most `maxCodePoints`, cut after a sentence if possible. */
export function createPrompt(markdown: string, maxCodePoints: number): string {
  const codePoints = Array.from(createPreviewText(markdown));
  const text = codePoints.slice(0, maxCodePoints).join('');
  if (codePoints.length <= maxCodePoints) return text;
  return COMPLETE_SENTENCES_PATTERN.exec(text)?.[0] ?? text;
}
