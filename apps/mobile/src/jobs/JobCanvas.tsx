import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../api';
import {
  Glow,
  Icon,
  ProgressBar,
  Pulse,
  radii,
  spacing,
  Spinner,
  Text,
  toolIcons,
  useTheme,
} from '../design';
import { useFormatters } from '../i18n';
import { parseAspectRatio } from './aspectRatios';
import { JOB_TOOLS } from './jobTools';

const MAX_CANVAS_HEIGHT = 440;

/** A placeholder in the shape of an active job's result. */
export function JobCanvas({ job }: { job: Job }) {
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const tool = JOB_TOOLS[job.type];
  const aspectRatio = parseAspectRatio(job.input.aspectRatio ?? '1:1');
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return (
    <View style={styles.bounds} onLayout={event => setBounds(event.nativeEvent.layout)}>
      <View style={[styles.canvas, { width, aspectRatio, backgroundColor: colors.surfaceRaised }]}>
        <Pulse style={StyleSheet.absoluteFill}>
          <Glow color={tool} x={0.2} y={0.2} radiusX={0.9} radiusY={0.6} opacity={0.4} />
          <Glow
            color={tool === 'image' ? 'chat' : 'image'}
            x={0.9}
            y={0.85}
            radiusX={0.9}
            radiusY={0.6}
            opacity={0.35}
          />
        </Pulse>
        <Icon icon={toolIcons[tool]} size={36} />
        {job.progress === null ? (
          <Spinner color="text" />
        ) : (
          <>
            <Text variant="title" isTabular>
              {formatPercent(job.progress)}
            </Text>
            <ProgressBar
              progress={job.progress}
              color={tool}
              label={job.title}
              style={styles.progress}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: {
    flex: 1,
    minHeight: 220,
    maxHeight: MAX_CANVAS_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  canvas: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  progress: { width: '52%' },
});
