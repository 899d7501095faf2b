/** The daily quotas that users see, each with the tool that gives it its icon and color. */
export const PLAN_QUOTAS = [
  { type: 'message', tool: 'chat' },
  { type: 'image', tool: 'image' },
  { type: 'video', tool: 'video' },
  { type: 'song', tool: 'music' },
  { type: 'document', tool: 'pdf' },
  { type: 'transcriptionMinute', tool: 'transcribe' },
] as const;
