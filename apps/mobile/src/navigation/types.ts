import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { QuotaType } from '../api';

export type CreateParams = {
  tool?: 'image' | 'video' | 'music';
  prompt?: string;
  aspectRatio?: string;
  style?: string;
  sourceMediaId?: string;
  /** An uploaded photo to start from, in place of `sourceMediaId`. */
  sourcePhotoId?: string;
};

export type ChatParams = {
  conversationId?: string;
  characterId?: string;
  documentId?: string;
  transcriptId?: string;
  /** Text placed in the composer. */
  draft?: string;
  /** Sends `draft` as soon as the screen opens. */
  shouldSend?: boolean;
  /** Starts dictation as soon as the screen opens. */
  shouldDictate?: boolean;
  intent?: 'summarize' | 'key_points' | 'quiz';
  /** The message to scroll to. */
  messageId?: string;
};

export type TabParamList = {
  Home: undefined;
  ChatList: undefined;
  Create: CreateParams | undefined;
  Library: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Language: undefined;
  Welcome: undefined;
  Code: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Chat: ChatParams | undefined;
  Characters: { tab?: 'library' | 'mine' } | undefined;
  CharacterDetail: { characterId: string };
  CharacterEditor: { characterId?: string; avatarMediaId?: string } | undefined;
  JobProgress: { jobId: string };
  MediaViewer: { mediaId: string };
  Documents: { shouldPick?: boolean } | undefined;
  DocumentPage: { documentId: string; page: number };
  Transcribe: { recordingId?: string; shouldPick?: boolean } | undefined;
  /** `isOpenedFromChat` means that the previous screen is this transcript's chat. */
  Transcript: { transcriptId: string; startSec?: number; isOpenedFromChat?: boolean };
  Recorder: undefined;
  Search: undefined;
  Paywall: { quotaType?: QuotaType } | undefined;
  Privacy: undefined;
  PersonalInstructions: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<keyof RootStackParamList>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads route types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
