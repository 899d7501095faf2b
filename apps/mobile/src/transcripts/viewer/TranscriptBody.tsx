import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Transcript } from '../../api';
import { ErrorState, SkeletonRows, spacing } from '../../design';
import { LoadFailureNotice, useRemotePlayback, useUrlRefresh } from '../../device';
import { useErrorMessage } from '../../i18n';
import { useAppDispatch } from '../../state';
import { fetchTranscript } from './requests';
import { SegmentList } from './SegmentList';
import { TranscriptPlayer } from './TranscriptPlayer';
import { findSegmentIndex } from './transcriptText';
import { useTranscriptSegments } from './useTranscriptSegments';

interface TranscriptBodyProps {
  transcript: Transcript;
  /** The position to open at. */
  startSec?: number;
}

export function TranscriptBody({ transcript, startSec }: TranscriptBodyProps) {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { segments, error, refetch } = useTranscriptSegments(transcript.id);
  const urlRefresh = useUrlRefresh(transcript.id, () => dispatch(fetchTranscript(transcript.id)));
  const playback = useRemotePlayback(transcript.remoteUrl, transcript.durationSec, urlRefresh);
  const { isPlaying, positionSec, seekTo } = playback;

  useEffect(() => {
    if (startSec === undefined) return;
    // A citation gives whole seconds, so it lies just before the segment that it names.
    const citedSegment = segments?.find(segment => Math.floor(segment.startSec) === startSec);
    seekTo(citedSegment?.startSec ?? startSec);
  }, [segments, seekTo, startSec]);

  function renderSegments() {
    if (segments) {
      const hasPosition = isPlaying || positionSec > 0 || startSec !== undefined;
      const activeIndex = hasPosition ? findSegmentIndex(segments, positionSec) : -1;
      return (
        <SegmentList
          segments={segments}
          activeIndex={activeIndex}
          onSegmentPress={playback.playFrom}
        />
      );
    }
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    return (
      <View style={styles.skeleton}>
        <SkeletonRows rowCount={6} />
      </View>
    );
  }

  return (
    <>
      <View style={styles.player}>
        <TranscriptPlayer transcript={transcript} playback={playback} />
        <LoadFailureNotice urlRefresh={urlRefresh} />
      </View>
      {renderSegments()}
    </>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  skeleton: { flex: 1, padding: spacing.screen },
});
