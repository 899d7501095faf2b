import type {
  Character,
  Conversation,
  Document,
  Job,
  MediaItem,
  Message,
  Quota,
  QuotaType,
  Transcript,
  User,
} from '../src/api';
import type { SyncPage } from '../src/state';

const TIMESTAMP = '2027-01-05T09:12:00Z';
const FREE_LIMITS = {
  message: 30,
  image: 5,
  video: 0,
  song: 2,
  document: 1,
  transcriptionMinute: 10,
  speech: 30,
  dictation: 30,
};

function createFactory<Row>(defaults: Row) {
  return (overrides: Partial<Row> = {}): Row => ({ ...defaults, ...overrides });
}

export const buildUser = createFactory<User>({
  id: 'user-1',
  revision: 1,
  email: 'ada@example.com',
  locale: 'en',
  hasAiConsent: true,
  personalInstructions: '',
  isPro: false,
  subscription: null,
  createdAt: TIMESTAMP,
  deletionRequestedAt: null,
});

/** Builds the free plan's quota, with `used` counts and optional other `limits` by type. */
export function buildQuota(
  used: Partial<Record<QuotaType, number>> = {},
  limits: Partial<Record<QuotaType, number>> = {}
): Quota {
  const counters = Object.entries({ ...FREE_LIMITS, ...limits }).map(([type, limit]) => [
    type,
    { used: used[type as QuotaType] ?? 0, limit },
  ]);
  const resetsAt = new Date(new Date().setUTCHours(24, 0, 0, 0)).toISOString();
  return { resetsAt, usage: Object.fromEntries(counters) };
}

export const buildCharacter = createFactory<Character>({
  id: 'character-1',
  revision: 1,
  ownerId: null,
  name: 'Professor Ada',
  description: 'Explains science',
  category: 'study',
  avatarUrl: null,
  avatarPhotoId: null,
  avatarIcon: 'graduation-cap',
  avatarColor: 'indigo',
  persona: 'A patient teacher.',
  greeting: 'What shall we learn?',
  suggestions: [],
  voiceId: 'sage',
  language: null,
  isBuiltIn: true,
  isDefault: false,
  sortIndex: 0,
  updatedAt: TIMESTAMP,
});

export const buildConversation = createFactory<Conversation>({
  id: 'conversation-1',
  revision: 1,
  kind: 'chat',
  characterId: 'character-1',
  characterNameSnapshot: 'Professor Ada',
  documentId: null,
  transcriptId: null,
  title: 'Why the sky is blue',
  preview: 'Shorter waves scatter more.',
  isPinned: false,
  activeAnswerId: null,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
});

export const buildMessage = createFactory<Message>({
  id: 'message-1',
  revision: 1,
  conversationId: 'conversation-1',
  position: 1,
  role: 'user',
  content: 'Why is the sky blue?',
  status: 'done',
  error: null,
  citations: [],
  sourceChunks: [],
  isSampled: false,
  intent: null,
  photoIds: [],
  replacesId: null,
  isDiscarded: false,
  createdAt: TIMESTAMP,
});

export const buildJob = createFactory<Job>({
  id: 'job-1',
  revision: 1,
  type: 'image',
  status: 'running',
  title: 'red kite over hills',
  input: {
    prompt: 'red kite over hills',
    aspectRatio: '1:1',
    style: null,
    durationSec: null,
    genre: null,
    lyrics: null,
    isInstrumental: null,
    photoId: null,
    sourceMediaId: null,
  },
  progress: null,
  error: null,
  quotaCost: 1,
  resultId: null,
  canRetry: false,
  createdAt: TIMESTAMP,
  finishedAt: null,
});

export const buildMediaItem = createFactory<MediaItem>({
  id: 'media-1',
  revision: 1,
  jobId: 'job-1',
  type: 'image',
  remoteUrl: 'https://files.octavo.test/image.png',
  mimeType: 'image/png',
  thumbnailUrl: 'https://files.octavo.test/thumbnail.jpg',
  thumbhash: null,
  title: null,
  prompt: 'red kite over hills',
  lyrics: null,
  style: null,
  genre: null,
  aspectRatio: '1:1',
  durationSec: null,
  width: 1024,
  height: 1024,
  waveform: null,
  createdAt: TIMESTAMP,
});

export const buildDocument = createFactory<Document>({
  id: 'document-1',
  revision: 1,
  jobId: 'job-1',
  fileName: 'Cell Biology.pdf',
  sizeBytes: 2048,
  pageCount: 12,
  status: 'ready',
  error: null,
  createdAt: TIMESTAMP,
});

export const buildTranscript = createFactory<Transcript>({
  id: 'transcript-1',
  revision: 1,
  title: 'Design review',
  language: 'en',
  durationSec: 90,
  remoteUrl: 'https://files.octavo.test/audio.m4a',
  waveform: [20, 80, 40],
  preview: 'Three decisions were made.',
  createdAt: TIMESTAMP,
});

export const buildSyncPage = createFactory<SyncPage>({
  cursor: 'cursor-1',
  hasMore: false,
  isFullSync: false,
  user: buildUser(),
  quota: buildQuota(),
  characters: [],
  conversations: [],
  jobs: [],
  media: [],
  documents: [],
  transcripts: [],
  tombstones: [],
});
