import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Job } from '../api';
import type { RootStackParamList } from '../navigation/types';

export type OpenMode = 'push' | 'replace';

type Route = {
  [Name in keyof RootStackParamList]: [Name, RootStackParamList[Name]];
}[keyof RootStackParamList];

function getJobRoute({ id, type, resultId }: Job): Route {
  if (resultId === null) return ['JobProgress', { jobId: id }];
  if (type === 'document') return ['Chat', { documentId: resultId }];
  if (type === 'transcription') return ['Transcript', { transcriptId: resultId }];
  return ['MediaViewer', { mediaId: resultId }];
}

/** Returns a function that opens a job's result, or its progress screen while it has none. */
export function useOpenJob(mode: OpenMode = 'push'): (job: Job) => void {
  const navigation = useNavigation();
  return useCallback(
    job => {
      const [name, params] = getJobRoute(job);
      navigation.dispatch(StackActions[mode](name, params));
    },
    [mode, navigation]
  );
}
