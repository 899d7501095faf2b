import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { api, type Transcript } from '../../api';
import { ErrorState, SkeletonRows, spacing } from '../../design';
import { LoadFailureNotice, useRemotePlayback, useUrlRefresh } from '../../device';
import { useErrorMessage } from '../../i18n';
import { useAppDispatch } from '../../state';
import { fetchTranscript } from './requests';
import { SegmentList } from './SegmentList';
import { TranscriptPlayer } from './TranscriptPlayer';
import { findSegmentIndex } from './transcriptText';

interface TranscriptBodyProps {
  transcript: Transcript;
  /** The position to open at. */
  startSec?: number;
}

export function TranscriptBody({ transcript, startSec }: TranscriptBodyProps) {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = api.useListTranscriptSegmentsQuery(transcript.id);
  const urlRefresh = useUrlRefresh(transcript.id, () => dispatch(fetchTranscript(transcript.id)));
  const playback = useRemotePlayback(transcript.remoteUrl, transcript.durationSec, urlRefresh);
  const { isPlaying, positionSec, seekTo } = playback;

  useEffect(() => {
    if (startSec === undefined) return;
    // A citation gives whole seconds, so it lies just before the segment that it names.
    const citedSegment = data?.items.find(segment => Math.floor(segment.startSec) === startSec);
    seekTo(citedSegment?.startSec ?? startSec);
  }, [data, seekTo, startSec]);

  function renderSegments() {
    if (data) {
      const hasPosition = isPlaying || positionSec > 0 || startSec !== undefined;
      const activeIndex = hasPosition ? findSegmentIndex(data.items, positionSec) : -1;
      return (
        <SegmentList
          segments={data.items}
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
