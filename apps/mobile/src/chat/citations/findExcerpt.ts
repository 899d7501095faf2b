import { normalizeForSearch } from '../../i18n';

const CONTEXT_LENGTH = 90;
const MIN_WORD_LENGTH = 3;
const SENTENCE_PATTERN = /\S.*?(?:[.!?؟।](?=\s)|[。！？]|$)/g;
// Scripts without spaces are compared character by character.
const WORD_PATTERN = /[\u0E00-\u0E7F\u3040-\u9FFF]|[\p{L}\p{M}\p{N}]+/gu;

interface Excerpt {
  before: string;
  /** The sentence that supports the claim, or empty when none shares a word with it. */
  match: string;
  after: string;
}

function collectWords(text: string): Set<string> {
  const words = normalizeForSearch(text).match(WORD_PATTERN) ?? [];
  return new Set(words.filter(word => word.length >= MIN_WORD_LENGTH || /[^a-z]/.test(word)));
}

function keepEnd(text: string): string {
  if (text.length <= CONTEXT_LENGTH) return text;
  return `…${text.slice(-CONTEXT_LENGTH).replace(/^\S{0,20} /, '')}`;
}

function keepStart(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength).replace(/ \S{0,20}$/, '')}…`;
}

/** Finds the sentence of `passage` that shares the most words with `claim`, with its context. */
export function findExcerpt(passage: string, claim: string): Excerpt {
  const text = passage.replace(/\s+/g, ' ').trim();
  const claimWords = collectWords(claim);
  let best = { start: 0, end: 0, sharedWordCount: 0 };
  for (const { 0: sentence, index: start } of text.matchAll(SENTENCE_PATTERN)) {
    const sharedWordCount = [...collectWords(sentence)].filter(word => claimWords.has(word)).length;
    if (sharedWordCount > best.sharedWordCount) {
      best = { start, end: start + sentence.length, sharedWordCount };
    }
  }
  const match = text.slice(best.start, best.end);
  return {
    before: keepEnd(text.slice(0, best.start)),
    match,
    after: keepStart(text.slice(best.end), match ? CONTEXT_LENGTH : 3 * CONTEXT_LENGTH),
  };
}
