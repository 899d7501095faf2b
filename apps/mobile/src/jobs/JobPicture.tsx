import Ban from 'lucide-react-native/icons/ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../api';
import { radii, TintedIcon, ToolIcon } from '../design';
import { MediaThumbnail } from '../device';
import { selectMediaItemById, useAppSelector } from '../state';
import { JOB_TOOLS } from './jobTools';

/** The leading picture of a job's row: its result, its failure or its tool. */
export function JobPicture({ job }: { job: Job }) {
  const result = useAppSelector(state => selectMediaItemById(state, job.resultId));
  if (job.status === 'failed') return <TintedIcon icon={TriangleAlert} color="danger" />;
  if (job.status === 'canceled') return <TintedIcon icon={Ban} color="textMuted" />;
  if (!result) return <ToolIcon tool={JOB_TOOLS[job.type]} />;
  return (
    <View style={styles.thumbnail}>
      <MediaThumbnail item={result} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: radii.control, overflow: 'hidden' },
});
