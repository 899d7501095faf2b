import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { isTurnActive, type Turn } from './buildTurns';

const END_THRESHOLD = 60;

/**
 * Scrolls a new question to the top, and keeps the end in view when the keyboard resizes the list.
 * It never scrolls because an answer grows.
 */
export function useThreadScroll(turns: Turn[]) {
  const listRef = useRef<FlashListRef<Turn>>(null);
  const isAnimated = !useReducedMotion();
  const metrics = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0 }).current;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(true);
  // The turn that is at least as tall as the viewport, so that its question can reach the top.
  const [anchoredTurnId, setAnchoredTurnId] = useState<string | null>(null);

  const lastTurn = turns.at(-1);
  const activeTurnId = lastTurn && isTurnActive(lastTurn) ? lastTurn.id : null;
  if (activeTurnId !== null && activeTurnId !== anchoredTurnId) setAnchoredTurnId(activeTurnId);

  const isMeasured = viewportHeight > 0;
  useEffect(() => {
    if (activeTurnId === null || !isMeasured) return;
    const frame = requestAnimationFrame(() => {
      const index = listRef.current?.props.data?.findIndex(({ id }) => id === activeTurnId) ?? -1;
      void listRef.current?.scrollToIndex({ index, animated: isAnimated });
    });
    return () => cancelAnimationFrame(frame);
  }, [activeTurnId, isAnimated, isMeasured]);

  function updateMetrics(update: Partial<typeof metrics>) {
    const { offset, contentHeight, viewportHeight: height } = Object.assign(metrics, update);
    setIsAtEnd(contentHeight - offset - height < END_THRESHOLD);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const hasShrunk = layout.height < metrics.viewportHeight;
    if (hasShrunk && isAtEnd) {
      metrics.viewportHeight = layout.height;
      void listRef.current?.scrollToEnd({ animated: false });
    } else {
      updateMetrics({ viewportHeight: layout.height });
    }
    setViewportHeight(layout.height);
  }

  return {
    listRef,
    isAtEnd,
    getMinHeight: (turn: Turn) =>
      turn === lastTurn && turn.id === anchoredTurnId ? viewportHeight : 0,
    scrollToEnd: () => void listRef.current?.scrollToEnd({ animated: isAnimated }),
    handleLayout,
    handleScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      updateMetrics({ offset: nativeEvent.contentOffset.y }),
    handleContentSizeChange: (_width: number, contentHeight: number) =>
      updateMetrics({ contentHeight }),
  };
}
