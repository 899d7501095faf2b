import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { TranscriptSegment } from '../../api';
import {
  applyOpacity,
  radii,
  spacing,
  Text,
  Touchable,
  useHasLargeText,
  useTheme,
} from '../../design';
import { useFormatters } from '../../i18n';
import { detectTextDirection } from '../../markdown';

/** How long the list stays where the reader scrolled it before it follows playback again. */
const FOLLOW_DELAY_MS = 5000;

interface SegmentListProps {
  segments: TranscriptSegment[];
  /** -1 when no segment is active. */
  activeIndex: number;
  onSegmentPress: (startSec: number) => void;
}

interface SegmentRowProps {
  segment: TranscriptSegment;
  isActive: boolean;
  onPress: () => void;
}

function SegmentRow({ segment: { startSec, text }, isActive, onPress }: SegmentRowProps) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { formatDuration } = useFormatters();
  return (
    <Touchable
      testID={isActive ? 'active-segment' : 'segment'}
      style={[
        styles.row,
        hasLargeText && styles.stackedRow,
        isActive && { backgroundColor: applyOpacity(colors.transcribe, 0.12) },
      ]}
      onPress={onPress}
    >
      <Text variant="caption" font="bold" color="transcribe" isTabular style={styles.time}>
        {formatDuration(startSec)}
      </Text>
      <Text
        color={isActive ? 'text' : 'textSecondary'}
        style={[
          hasLargeText ? styles.fullWidth : styles.text,
          { writingDirection: detectTextDirection(text) },
        ]}
      >
        {text}
      </Text>
    </Touchable>
  );
}

export function SegmentList({ segments, activeIndex, onSegmentPress }: SegmentListProps) {
  const listRef = useRef<FlashListRef<TranscriptSegment>>(null);
  const lastDragTimeMs = useRef(0);
  const [isLoaded, setIsLoaded] = useState(false);
  const isAnimated = !useReducedMotion();

  useEffect(() => {
    if (!isLoaded || activeIndex < 0 || Date.now() - lastDragTimeMs.current < FOLLOW_DELAY_MS)
      return;
    void listRef.current?.scrollToIndex({
      index: activeIndex,
      viewPosition: 0.3,
      animated: isAnimated,
    });
  }, [activeIndex, isAnimated, isLoaded]);

  return (
    <FlashList
      ref={listRef}
      data={segments}
      extraData={activeIndex}
      contentContainerStyle={styles.content}
      onLoad={() => setIsLoaded(true)}
      onScrollEndDrag={() => (lastDragTimeMs.current = Date.now())}
      onScrollBeginDrag={() => (lastDragTimeMs.current = Infinity)}
      renderItem={({ item, index }) => (
        <SegmentRow
          segment={item}
          isActive={index === activeIndex}
          onPress={() => onSegmentPress(item.startSec)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  time: { minWidth: 40 },
  text: { flex: 1 },
  stackedRow: { flexWrap: 'wrap', gap: 0 },
  fullWidth: { width: '100%' },
});
