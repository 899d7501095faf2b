import type { Job } from '../api';
import type { ToolName } from '../design';

export const JOB_TOOLS = {
  image: 'image',
  image_edit: 'image',
  video: 'video',
  music: 'music',
  transcription: 'transcribe',
  document: 'pdf',
} as const satisfies Record<Job['type'], ToolName>;
