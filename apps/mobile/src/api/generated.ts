import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
      query: queryArg => ({ url: `/me`, method: 'PATCH', body: queryArg }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
      query: queryArg => ({ url: `/chat`, method: 'POST', body: queryArg }),
    }),
    createJob: build.mutation<CreateJobApiResponse, CreateJobApiArg>({
      query: queryArg => ({ url: `/jobs`, method: 'POST', body: queryArg }),
    }),
    getChanges: build.query<GetChangesApiResponse, GetChangesApiArg>({
      query: queryArg => ({
        url: `/sync`,
        params: {
          cursor: queryArg,
        },
      }),
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({ url: `/ready` }),
    }),
    listVoices: build.query<ListVoicesApiResponse, ListVoicesApiArg>({
      query: () => ({ url: `/voices` }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getConfig: build.query<GetConfigApiResponse, GetConfigApiArg>({
      query: () => ({ url: `/config` }),
    }),
    createPhoto: build.mutation<CreatePhotoApiResponse, CreatePhotoApiArg>({
      query: queryArg => ({ url: `/photos`, method: 'POST', body: queryArg }),
    }),
    searchAccount: build.query<SearchAccountApiResponse, SearchAccountApiArg>({
      query: queryArg => ({
        url: `/search`,
        params: {
          query: queryArg,
        },
      }),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: queryArg => ({ url: `/reports`, method: 'POST', body: queryArg }),
    }),
    requestSignInCode: build.mutation<RequestSignInCodeApiResponse, RequestSignInCodeApiArg>({
      query: queryArg => ({ url: `/auth/code`, method: 'POST', body: queryArg }),
    }),
    verifyPurchase: build.mutation<VerifyPurchaseApiResponse, VerifyPurchaseApiArg>({
      query: queryArg => ({ url: `/purchases`, method: 'POST', body: queryArg }),
    }),
    createDocument: build.mutation<CreateDocumentApiResponse, CreateDocumentApiArg>({
      query: queryArg => ({ url: `/documents`, method: 'POST', body: queryArg }),
    }),
    createExportLink: build.mutation<CreateExportLinkApiResponse, CreateExportLinkApiArg>({
      query: () => ({ url: `/me/export`, method: 'POST' }),
    }),
    createCharacter: build.mutation<CreateCharacterApiResponse, CreateCharacterApiArg>({
      query: queryArg => ({ url: `/characters`, method: 'POST', body: queryArg }),
    }),
    createDictation: build.mutation<CreateDictationApiResponse, CreateDictationApiArg>({
      query: queryArg => ({ url: `/dictations`, method: 'POST', body: queryArg }),
    }),
    signInWithApple: build.mutation<SignInWithAppleApiResponse, SignInWithAppleApiArg>({
      query: queryArg => ({ url: `/auth/apple`, method: 'POST', body: queryArg }),
    }),
    verifySignInCode: build.mutation<VerifySignInCodeApiResponse, VerifySignInCodeApiArg>({
      query: queryArg => ({ url: `/auth/verify`, method: 'POST', body: queryArg }),
    }),
    signInWithGoogle: build.mutation<SignInWithGoogleApiResponse, SignInWithGoogleApiArg>({
      query: queryArg => ({ url: `/auth/google`, method: 'POST', body: queryArg }),
    }),
    createTranscript: build.mutation<CreateTranscriptApiResponse, CreateTranscriptApiArg>({
      query: queryArg => ({ url: `/transcripts`, method: 'POST', body: queryArg }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
    }),
    getJob: build.query<GetJobApiResponse, GetJobApiArg>({
      query: queryArg => ({ url: `/jobs/${encodeURIComponent(String(queryArg))}` }),
    }),
    getMedia: build.query<GetMediaApiResponse, GetMediaApiArg>({
      query: queryArg => ({ url: `/media/${encodeURIComponent(String(queryArg))}` }),
    }),
    deleteMedia: build.mutation<DeleteMediaApiResponse, DeleteMediaApiArg>({
      query: queryArg => ({
        url: `/media/${encodeURIComponent(String(queryArg))}`,
        method: 'DELETE',
      }),
    }),
    getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
      query: queryArg => ({ url: `/photos/${encodeURIComponent(String(queryArg))}` }),
    }),
    deleteMessage: build.mutation<DeleteMessageApiResponse, DeleteMessageApiArg>({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg))}`,
        method: 'DELETE',
      }),
    }),
    receiveAppStoreNotification: build.mutation<
      ReceiveAppStoreNotificationApiResponse,
      ReceiveAppStoreNotificationApiArg
    >({
      query: queryArg => ({ url: `/webhooks/app-store`, method: 'POST', body: queryArg }),
    }),
    getVoicePreview: build.query<GetVoicePreviewApiResponse, GetVoicePreviewApiArg>({
      query: queryArg => ({ url: `/voices/${encodeURIComponent(String(queryArg))}/preview` }),
    }),
    receivePlayStoreNotification: build.mutation<
      ReceivePlayStoreNotificationApiResponse,
      ReceivePlayStoreNotificationApiArg
    >({
      query: queryArg => ({ url: `/webhooks/play-store`, method: 'POST', body: queryArg }),
    }),
    getDocument: build.query<GetDocumentApiResponse, GetDocumentApiArg>({
      query: queryArg => ({ url: `/documents/${encodeURIComponent(String(queryArg))}` }),
    }),
    deleteDocument: build.mutation<DeleteDocumentApiResponse, DeleteDocumentApiArg>({
      query: queryArg => ({
        url: `/documents/${encodeURIComponent(String(queryArg))}`,
        method: 'DELETE',
      }),
    }),
    getCharacter: build.query<GetCharacterApiResponse, GetCharacterApiArg>({
      query: queryArg => ({ url: `/characters/${encodeURIComponent(String(queryArg))}` }),
    }),
    updateCharacter: build.mutation<UpdateCharacterApiResponse, UpdateCharacterApiArg>({
      query: queryArg => ({
        url: `/characters/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.updateCharacterRequest,
      }),
    }),
    deleteCharacter: build.mutation<DeleteCharacterApiResponse, DeleteCharacterApiArg>({
      query: queryArg => ({
        url: `/characters/${encodeURIComponent(String(queryArg))}`,
        method: 'DELETE',
      }),
    }),
    retryJob: build.mutation<RetryJobApiResponse, RetryJobApiArg>({
      query: queryArg => ({
        url: `/jobs/${encodeURIComponent(String(queryArg.id))}/retry`,
        method: 'POST',
        body: queryArg.retryJobRequest,
      }),
    }),
    cancelJob: build.mutation<CancelJobApiResponse, CancelJobApiArg>({
      query: queryArg => ({
        url: `/jobs/${encodeURIComponent(String(queryArg))}/cancel`,
        method: 'POST',
      }),
    }),
    createPhotoFromMedia: build.mutation<
      CreatePhotoFromMediaApiResponse,
      CreatePhotoFromMediaApiArg
    >({
      query: queryArg => ({
        url: `/media/${encodeURIComponent(String(queryArg.id))}/photo`,
        method: 'POST',
        body: queryArg.copyPhotoRequest,
      }),
    }),
    getTranscript: build.query<GetTranscriptApiResponse, GetTranscriptApiArg>({
      query: queryArg => ({ url: `/transcripts/${encodeURIComponent(String(queryArg))}` }),
    }),
    renameTranscript: build.mutation<RenameTranscriptApiResponse, RenameTranscriptApiArg>({
      query: queryArg => ({
        url: `/transcripts/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.renameTranscriptRequest,
      }),
    }),
    deleteTranscript: build.mutation<DeleteTranscriptApiResponse, DeleteTranscriptApiArg>({
      query: queryArg => ({
        url: `/transcripts/${encodeURIComponent(String(queryArg))}`,
        method: 'DELETE',
      }),
    }),
    stopAnswer: build.mutation<StopAnswerApiResponse, StopAnswerApiArg>({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg))}/stop`,
        method: 'POST',
      }),
    }),
    updateConversation: build.mutation<UpdateConversationApiResponse, UpdateConversationApiArg>({
      query: queryArg => ({
        url: `/conversations/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.updateConversationRequest,
      }),
    }),
    deleteConversation: build.mutation<DeleteConversationApiResponse, DeleteConversationApiArg>({
      query: queryArg => ({
        url: `/conversations/${encodeURIComponent(String(queryArg))}`,
        method: 'DELETE',
      }),
    }),
    resumeAnswer: build.query<ResumeAnswerApiResponse, ResumeAnswerApiArg>({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.id))}/stream`,
        params: {
          offset: queryArg.offset,
        },
      }),
    }),
    createSpeechSegment: build.mutation<CreateSpeechSegmentApiResponse, CreateSpeechSegmentApiArg>({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.id))}/speech`,
        method: 'POST',
        body: queryArg.createSpeechSegmentRequest,
      }),
    }),
    regenerateAnswer: build.mutation<RegenerateAnswerApiResponse, RegenerateAnswerApiArg>({
      query: queryArg => ({
        url: `/messages/${encodeURIComponent(String(queryArg.id))}/regenerate`,
        method: 'POST',
        body: queryArg.regenerateAnswerRequest,
      }),
    }),
    listTranscriptSegments: build.query<
      ListTranscriptSegmentsApiResponse,
      ListTranscriptSegmentsApiArg
    >({
      query: queryArg => ({ url: `/transcripts/${encodeURIComponent(String(queryArg))}/segments` }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: queryArg => ({
        url: `/conversations/${encodeURIComponent(String(queryArg.id))}/messages`,
        params: {
          cursor: queryArg.cursor,
          aroundMessageId: queryArg.aroundMessageId,
          limit: queryArg.limit,
        },
      }),
    }),
    getDocumentPage: build.query<GetDocumentPageApiResponse, GetDocumentPageApiArg>({
      query: queryArg => ({
        url: `/documents/${encodeURIComponent(String(queryArg.id))}/pages/${encodeURIComponent(String(queryArg.page))}`,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type UpdateUserApiResponse = /** status 200 Successful response */ User;
export type UpdateUserApiArg = UpdateUserRequest;
export type DeleteAccountApiResponse = /** status 202 Successful response */ unknown;
export type DeleteAccountApiArg = void;
export type SendMessageApiResponse = /** status 200 Successful response */ ChatEvent;
export type SendMessageApiArg = SendMessageRequest;
export type CreateJobApiResponse = /** status 202 Successful response */ Job;
export type CreateJobApiArg = CreateJobRequest;
export type GetChangesApiResponse = /** status 200 Successful response */ SyncResponse;
export type GetChangesApiArg = string | undefined;
export type GetReadinessApiResponse = /** status 200 Successful response */ HealthResponse;
export type GetReadinessApiArg = void;
export type ListVoicesApiResponse = /** status 200 Successful response */ VoiceList;
export type ListVoicesApiArg = void;
export type GetHealthApiResponse = /** status 200 Successful response */ HealthResponse;
export type GetHealthApiArg = void;
export type GetConfigApiResponse = /** status 200 Successful response */ ClientConfig;
export type GetConfigApiArg = void;
export type CreatePhotoApiResponse = /** status 201 Successful response */ Photo;
export type CreatePhotoApiArg = CreatePhotoRequest;
export type SearchAccountApiResponse = /** status 200 Successful response */ SearchResults;
export type SearchAccountApiArg = string;
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = CreateReportRequest;
export type RequestSignInCodeApiResponse = /** status 202 Successful response */ unknown;
export type RequestSignInCodeApiArg = SignInCodeRequest;
export type VerifyPurchaseApiResponse = /** status 200 Successful response */ User;
export type VerifyPurchaseApiArg = VerifyPurchaseRequest;
export type CreateDocumentApiResponse = /** status 202 Successful response */ Job;
export type CreateDocumentApiArg = CreateDocumentRequest;
export type CreateExportLinkApiResponse = /** status 200 Successful response */ ExportLink;
export type CreateExportLinkApiArg = void;
export type CreateCharacterApiResponse = /** status 201 Successful response */ Character;
export type CreateCharacterApiArg = CreateCharacterRequest;
export type CreateDictationApiResponse = /** status 200 Successful response */ Dictation;
export type CreateDictationApiArg = CreateDictationRequest;
export type SignInWithAppleApiResponse = /** status 200 Successful response */ SignInResponse;
export type SignInWithAppleApiArg = AppleSignInRequest;
export type VerifySignInCodeApiResponse = /** status 200 Successful response */ SignInResponse;
export type VerifySignInCodeApiArg = VerifyCodeRequest;
export type SignInWithGoogleApiResponse = /** status 200 Successful response */ SignInResponse;
export type SignInWithGoogleApiArg = GoogleSignInRequest;
export type CreateTranscriptApiResponse = /** status 202 Successful response */ Job;
export type CreateTranscriptApiArg = CreateTranscriptRequest;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetJobApiResponse = /** status 200 Successful response */ Job;
export type GetJobApiArg = string;
export type GetMediaApiResponse = /** status 200 Successful response */ MediaItem;
export type GetMediaApiArg = string;
export type DeleteMediaApiResponse = /** status 200 Successful response */ Tombstone;
export type DeleteMediaApiArg = string;
export type GetPhotoApiResponse = /** status 200 Successful response */ Photo;
export type GetPhotoApiArg = string;
export type DeleteMessageApiResponse = /** status 200 Successful response */ Tombstone;
export type DeleteMessageApiArg = string;
export type ReceiveAppStoreNotificationApiResponse = /** status 200 Successful response */ unknown;
export type ReceiveAppStoreNotificationApiArg = AppStoreNotification;
export type GetVoicePreviewApiResponse = /** status 200 Successful response */ VoicePreview;
export type GetVoicePreviewApiArg = string;
export type ReceivePlayStoreNotificationApiResponse = /** status 200 Successful response */ unknown;
export type ReceivePlayStoreNotificationApiArg = PlayStoreNotification;
export type GetDocumentApiResponse = /** status 200 Successful response */ Document;
export type GetDocumentApiArg = string;
export type DeleteDocumentApiResponse = /** status 200 Successful response */ Tombstone;
export type DeleteDocumentApiArg = string;
export type GetCharacterApiResponse = /** status 200 Successful response */ Character;
export type GetCharacterApiArg = string;
export type UpdateCharacterApiResponse = /** status 200 Successful response */ Character;
export type UpdateCharacterApiArg = {
  id: string;
  updateCharacterRequest: UpdateCharacterRequest;
};
export type DeleteCharacterApiResponse = /** status 200 Successful response */ Tombstone;
export type DeleteCharacterApiArg = string;
export type RetryJobApiResponse = /** status 202 Successful response */ Job;
export type RetryJobApiArg = {
  id: string;
  retryJobRequest: RetryJobRequest;
};
export type CancelJobApiResponse = /** status 200 Successful response */ Job;
export type CancelJobApiArg = string;
export type CreatePhotoFromMediaApiResponse = /** status 201 Successful response */ Photo;
export type CreatePhotoFromMediaApiArg = {
  id: string;
  copyPhotoRequest: CopyPhotoRequest;
};
export type GetTranscriptApiResponse = /** status 200 Successful response */ Transcript;
export type GetTranscriptApiArg = string;
export type RenameTranscriptApiResponse = /** status 200 Successful response */ Transcript;
export type RenameTranscriptApiArg = {
  id: string;
  renameTranscriptRequest: RenameTranscriptRequest;
};
export type DeleteTranscriptApiResponse = /** status 200 Successful response */ Tombstone;
export type DeleteTranscriptApiArg = string;
export type StopAnswerApiResponse = /** status 200 Successful response */ Message;
export type StopAnswerApiArg = string;
export type UpdateConversationApiResponse = /** status 200 Successful response */ Conversation;
export type UpdateConversationApiArg = {
  id: string;
  updateConversationRequest: UpdateConversationRequest;
};
export type DeleteConversationApiResponse = /** status 200 Successful response */ Tombstone;
export type DeleteConversationApiArg = string;
export type ResumeAnswerApiResponse = /** status 200 Successful response */ ChatEvent;
export type ResumeAnswerApiArg = {
  id: string;
  offset?: number;
};
export type CreateSpeechSegmentApiResponse = /** status 200 Successful response */ SpeechSegment;
export type CreateSpeechSegmentApiArg = {
  id: string;
  createSpeechSegmentRequest: CreateSpeechSegmentRequest;
};
export type RegenerateAnswerApiResponse = /** status 200 Successful response */ ChatEvent;
export type RegenerateAnswerApiArg = {
  id: string;
  regenerateAnswerRequest: RegenerateAnswerRequest;
};
export type ListTranscriptSegmentsApiResponse =
  /** status 200 Successful response */ TranscriptSegmentList;
export type ListTranscriptSegmentsApiArg = string;
export type ListMessagesApiResponse = /** status 200 Successful response */ MessagePage;
export type ListMessagesApiArg = {
  id: string;
  cursor?: string | null;
  aroundMessageId?: string | null;
  limit?: number;
};
export type GetDocumentPageApiResponse = /** status 200 Successful response */ DocumentPage;
export type GetDocumentPageApiArg = {
  id: string;
  page: number;
};
export type Store = 'apple' | 'google';
export type Subscription = {
  store: Store;
  expiresAt: string;
  willRenew: boolean;
};
export type User = {
  id: string;
  revision: number;
  email: string | null;
  locale: string;
  hasAiConsent: boolean;
  personalInstructions: string;
  isPro: boolean;
  subscription: Subscription | null;
  createdAt: string;
  deletionRequestedAt: string | null;
};
export type ErrorCode =
  | 'invalid_request'
  | 'unauthorized'
  | 'invalid_code'
  | 'invalid_identity_token'
  | 'quota_exceeded'
  | 'consent_required'
  | 'account_suspended'
  | 'not_found'
  | 'conflict'
  | 'document_not_ready'
  | 'purchase_pending'
  | 'purchase_already_claimed'
  | 'request_too_large'
  | 'file_too_large'
  | 'storage_full'
  | 'unsupported_file'
  | 'file_damaged'
  | 'image_too_large'
  | 'pdf_no_text'
  | 'pdf_password_protected'
  | 'pdf_too_many_pages'
  | 'audio_too_long'
  | 'no_audio_track'
  | 'no_speech'
  | 'content_refused'
  | 'invalid_receipt'
  | 'rate_limited'
  | 'attempt_limit_exceeded'
  | 'internal_error'
  | 'provider_error'
  | 'capability_unavailable'
  | 'service_unavailable'
  | 'timeout'
  | 'source_missing';
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
  details: {
    [key: string]: unknown;
  };
};
export type UpdateUserRequest = {
  locale?: string | null;
  hasAiConsent?: boolean | null;
  personalInstructions?: string | null;
};
export type MessageRole = 'user' | 'assistant';
export type MessageStatus = 'streaming' | 'done' | 'failed' | 'stopped';
export type SourceChunk = {
  page: number | null;
  startSec: number | null;
  text: string;
};
export type Intent = 'summarize' | 'key_points' | 'quiz';
export type Message = {
  id: string;
  revision: number;
  conversationId: string;
  position: number;
  role: MessageRole;
  content: string;
  status: MessageStatus;
  error: ErrorCode | null;
  citations: number[];
  sourceChunks: SourceChunk[];
  isSampled: boolean;
  intent: Intent | null;
  photoIds: string[];
  replacesId: string | null;
  isDiscarded: boolean;
  createdAt: string;
};
export type ConversationKind = 'chat' | 'document' | 'transcript';
export type Conversation = {
  id: string;
  revision: number;
  kind: ConversationKind;
  characterId: string | null;
  characterNameSnapshot: string;
  documentId: string | null;
  transcriptId: string | null;
  title: string;
  preview: string;
  isPinned: boolean;
  activeAnswerId: string | null;
  createdAt: string;
  updatedAt: string;
};
export type StartEvent = {
  type: 'start';
  messageId: string;
  position: number;
  replacesId: string | null;
  question: Message | null;
  conversation: Conversation;
};
export type ProgressEvent = {
  type: 'progress';
  completedCount: number;
  totalCount: number;
};
export type DeltaEvent = {
  type: 'delta';
  text: string;
};
export type EndEvent = {
  type: 'end';
  message: Message;
  conversation: Conversation;
};
export type ChatEvent = StartEvent | ProgressEvent | DeltaEvent | EndEvent;
export type SendMessageRequest = {
  conversationId: string;
  messageId: string;
  content: string;
  characterId?: string | null;
  documentId?: string | null;
  transcriptId?: string | null;
  photoIds?: string[];
  intent?: Intent | null;
  editedMessageId?: string | null;
};
export type JobType = 'image' | 'image_edit' | 'video' | 'music' | 'transcription' | 'document';
export type JobStatus = 'queued' | 'running' | 'succeeded' | 'failed' | 'canceled';
export type AspectRatio = '1:1' | '3:4' | '4:3' | '9:16' | '16:9';
export type ImageStyle = 'photo' | 'poster' | 'neon' | 'night' | 'watercolor' | 'anime' | 'avatar';
export type Genre =
  'pop' | 'rock' | 'hip_hop' | 'lo_fi' | 'jazz' | 'electronic' | 'folk' | 'classical';
export type JobInput = {
  prompt: string | null;
  aspectRatio: AspectRatio | null;
  style: ImageStyle | null;
  durationSec: number | null;
  genre: Genre | null;
  lyrics: string | null;
  isInstrumental: boolean | null;
  photoId: string | null;
  sourceMediaId: string | null;
};
export type Job = {
  id: string;
  revision: number;
  type: JobType;
  status: JobStatus;
  title: string;
  input: JobInput;
  /** From 0 to 1, or null while it is unknown. */
  progress: number | null;
  error: ErrorCode | null;
  quotaCost: number;
  /** Set on success, until the result is deleted. */
  resultId: string | null;
  canRetry: boolean;
  createdAt: string;
  finishedAt: string | null;
};
export type ImageInput = {
  prompt: string;
  aspectRatio: AspectRatio;
  style?: ImageStyle | null;
};
export type ImageJobRequest = {
  id: string;
  type: 'image';
  input: ImageInput;
};
export type ImageEditInput = {
  photoId?: string | null;
  sourceMediaId?: string | null;
  prompt: string;
  aspectRatio: AspectRatio;
  style?: ImageStyle | null;
};
export type ImageEditJobRequest = {
  id: string;
  type: 'image_edit';
  input: ImageEditInput;
};
export type MusicInput = {
  prompt: string;
  lyrics?: string | null;
  genre?: Genre | null;
  isInstrumental?: boolean;
};
export type MusicJobRequest = {
  id: string;
  type: 'music';
  input: MusicInput;
};
export type VideoInput = {
  photoId?: string | null;
  sourceMediaId?: string | null;
  prompt: string;
  durationSec: 5 | 10;
  aspectRatio: '16:9' | '9:16';
};
export type VideoJobRequest = {
  id: string;
  type: 'video';
  input: VideoInput;
};
export type CreateJobRequest =
  | ({
      type: 'image';
    } & ImageJobRequest)
  | ({
      type: 'image_edit';
    } & ImageEditJobRequest)
  | ({
      type: 'music';
    } & MusicJobRequest)
  | ({
      type: 'video';
    } & VideoJobRequest);
export type QuotaCounter = {
  used: number;
  limit: number;
};
export type QuotaCounters = {
  message: QuotaCounter;
  image: QuotaCounter;
  video: QuotaCounter;
  song: QuotaCounter;
  document: QuotaCounter;
  transcriptionMinute: QuotaCounter;
  speech: QuotaCounter;
  dictation: QuotaCounter;
};
export type Quota = {
  resetsAt: string;
  usage: QuotaCounters;
};
export type CharacterCategory = 'study' | 'writing' | 'work' | 'life' | 'fun';
export type AvatarIcon =
  | 'book-open'
  | 'brain'
  | 'briefcase'
  | 'calendar-check'
  | 'chef-hat'
  | 'code'
  | 'compass'
  | 'dices'
  | 'drama'
  | 'dumbbell'
  | 'feather'
  | 'graduation-cap'
  | 'landmark'
  | 'languages'
  | 'leaf'
  | 'lightbulb'
  | 'megaphone'
  | 'music'
  | 'piggy-bank'
  | 'rocket'
  | 'scale'
  | 'search'
  | 'sigma'
  | 'smile'
  | 'sparkles'
  | 'wrench';
export type AvatarColor =
  'amber' | 'green' | 'indigo' | 'orange' | 'pink' | 'purple' | 'rose' | 'sky' | 'teal';
export type VoiceId = 'sage' | 'breeze' | 'atlas' | 'spark' | 'river' | 'ember';
export type Character = {
  id: string;
  revision: number;
  ownerId: string | null;
  name: string;
  description: string;
  category: CharacterCategory | null;
  avatarUrl: string | null;
  avatarPhotoId: string | null;
  avatarIcon: AvatarIcon;
  avatarColor: AvatarColor;
  persona: string;
  greeting: string;
  suggestions: string[];
  voiceId: VoiceId;
  language: string | null;
  isBuiltIn: boolean;
  isDefault: boolean;
  sortIndex: number;
  updatedAt: string;
};
export type MediaType = 'image' | 'video' | 'song';
export type MediaItem = {
  id: string;
  revision: number;
  jobId: string | null;
  type: MediaType;
  remoteUrl: string;
  mimeType: string;
  thumbnailUrl: string | null;
  /** A base64 ThumbHash of the image or video. */
  thumbhash: string | null;
  title: string | null;
  prompt: string;
  lyrics: string | null;
  style: ImageStyle | null;
  genre: Genre | null;
  aspectRatio: AspectRatio | null;
  durationSec: number | null;
  width: number | null;
  height: number | null;
  /** Bar heights from 0 to 100. */
  waveform: number[] | null;
  createdAt: string;
};
export type DocumentStatus = 'processing' | 'ready' | 'failed';
export type Document = {
  id: string;
  revision: number;
  jobId: string;
  fileName: string;
  sizeBytes: number;
  /** 0 until the document is ready. */
  pageCount: number;
  status: DocumentStatus;
  error: ErrorCode | null;
  createdAt: string;
};
export type Transcript = {
  id: string;
  revision: number;
  title: string;
  /** An ISO 639 code, if the provider reported one. */
  language: string | null;
  durationSec: number;
  /** The audio, as M4A. */
  remoteUrl: string;
  /** Bar heights from 0 to 100. */
  waveform: number[];
  /** The first words of the transcript. */
  preview: string;
  createdAt: string;
};
export type EntityType =
  'character' | 'conversation' | 'message' | 'job' | 'media' | 'document' | 'transcript';
export type Tombstone = {
  type: EntityType;
  id: string;
  revision: number;
};
export type SyncResponse = {
  cursor: string;
  hasMore: boolean;
  isFullSync: boolean;
  user: User;
  quota: Quota;
  characters: Character[];
  conversations: Conversation[];
  jobs: Job[];
  media: MediaItem[];
  documents: Document[];
  transcripts: Transcript[];
  tombstones: Tombstone[];
};
export type HealthResponse = {
  status: 'ok';
};
export type Voice = {
  id: VoiceId;
  name: string;
};
export type VoiceList = {
  items: Voice[];
};
export type QuotaType =
  | 'message'
  | 'image'
  | 'video'
  | 'song'
  | 'document'
  | 'transcriptionMinute'
  | 'speech'
  | 'dictation';
export type PlanLimit = {
  quotaType: QuotaType;
  free: number;
  pro: number;
};
export type ClientConfig = {
  aiRecipients: string[];
  dailyLimits: PlanLimit[];
};
export type Photo = {
  id: string;
  remoteUrl: string;
  width: number;
  height: number;
};
export type CreatePhotoRequest = {
  id: string;
  /** JPEG, PNG, WebP, HEIC, AVIF or GIF, to 25 MB. */
  file: Blob;
};
export type SearchResultType = 'conversation' | 'document' | 'transcript' | 'media';
export type TextRange = {
  start: number;
  end: number;
};
export type SearchResult = {
  type: SearchResultType;
  id: string;
  title: string;
  titleHighlights: TextRange[];
  snippet: string;
  snippetHighlights: TextRange[];
  messageId: string | null;
  page: number | null;
  startSec: number | null;
  createdAt: string;
};
export type SearchResults = {
  items: SearchResult[];
};
export type ReportTargetType = 'message' | 'media';
export type ReportReason = 'offensive' | 'sexual' | 'dangerous' | 'inaccurate' | 'other';
export type CreateReportRequest = {
  id: string;
  targetType: ReportTargetType;
  targetId: string;
  reason?: ReportReason;
  comment?: string;
};
export type SignInCodeRequest = {
  email: string;
  locale?: string;
};
export type VerifyPurchaseRequest = {
  store: Store;
  receipt: string;
};
export type CreateDocumentRequest = {
  /** The ID of both the document and its first job. */
  id: string;
  file: Blob;
};
export type ExportLink = {
  url: string;
  fileName: string;
};
export type CreateCharacterRequest = {
  name: string;
  persona?: string;
  greeting?: string;
  voiceId?: VoiceId;
  language?: string | null;
  avatarPhotoId?: string | null;
  id: string;
};
export type Dictation = {
  text: string;
};
export type CreateDictationRequest = {
  /** A repeat within an hour returns the first text and is not charged. */
  id?: string | null;
  file: Blob;
};
export type SignInResponse = {
  token: string;
  user: User;
};
export type AppleSignInRequest = {
  identityToken: string;
  nonce: string;
  authorizationCode?: string | null;
  locale?: string;
};
export type VerifyCodeRequest = {
  email: string;
  code: string;
};
export type GoogleSignInRequest = {
  identityToken: string;
  locale?: string;
};
export type CreateTranscriptRequest = {
  id: string;
  /** Audio or video of at most 100 MB and 60 minutes. */
  file: Blob;
  /** Defaults to the file's name. */
  title?: string | null;
  /** Transcribe, and charge for, only this many minutes from the start. */
  maxMinutes?: number | null;
};
export type AppStoreNotification = {
  signedPayload: string;
};
export type VoicePreview = {
  url: string;
};
export type PubSubMessage = {
  data: string;
};
export type PlayStoreNotification = {
  message: PubSubMessage;
};
export type UpdateCharacterRequest = {
  name: string;
  persona?: string;
  greeting?: string;
  voiceId?: VoiceId;
  language?: string | null;
  avatarPhotoId?: string | null;
  revision: number;
};
export type RetryJobRequest = {
  /** The ID of the new job. */
  id: string;
};
export type CopyPhotoRequest = {
  /** The ID of the new photo. */
  id: string;
};
export type RenameTranscriptRequest = {
  title: string;
};
export type UpdateConversationRequest = {
  title?: string | null;
  previousTitle?: string | null;
  isPinned?: boolean | null;
};
export type SpeechSegment = {
  url: string | null;
  segmentCount: number;
};
export type CreateSpeechSegmentRequest = {
  segmentIndex?: number;
};
export type RegenerateAnswerRequest = {
  messageId: string;
};
export type TranscriptSegment = {
  startSec: number;
  endSec: number;
  text: string;
};
export type TranscriptSegmentList = {
  items: TranscriptSegment[];
};
export type MessagePage = {
  items: Message[];
  nextCursor: string | null;
  previousCursor: string | null;
};
export type DocumentPage = {
  page: number;
  pageCount: number;
  text: string;
  /** A JPEG, or null if the page cannot be rendered. */
  imageUrl: string | null;
};
export const {
  useGetChangesQuery,
  useGetReadinessQuery,
  useListVoicesQuery,
  useGetHealthQuery,
  useGetConfigQuery,
  useSearchAccountQuery,
  useGetJobQuery,
  useGetMediaQuery,
  useGetPhotoQuery,
  useGetVoicePreviewQuery,
  useGetDocumentQuery,
  useGetCharacterQuery,
  useGetTranscriptQuery,
  useResumeAnswerQuery,
  useListTranscriptSegmentsQuery,
  useListMessagesQuery,
  useGetDocumentPageQuery,
} = injectedRtkApi;
