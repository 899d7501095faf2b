import { MAX_LYRICS_CODE_POINTS, MAX_PROMPT_CODE_POINTS, type CreateJobApiArg } from '../../api';
import { isTooLong } from '../../i18n';
import type { GenerationDrafts, GenerationTool, SourceImage } from '../../state';

export function isDraftValid(tool: GenerationTool, drafts: GenerationDrafts): boolean {
  const { prompt } = drafts[tool];
  const { lyrics, isInstrumental } = drafts.music;
  const hasLongLyrics =
    tool === 'music' && !isInstrumental && isTooLong(lyrics, MAX_LYRICS_CODE_POINTS);
  return prompt.trim() !== '' && !isTooLong(prompt, MAX_PROMPT_CODE_POINTS[tool]) && !hasLongLyrics;
}

function buildSourceInput(source: SourceImage | null) {
  if (source === null) return {};
  return source.type === 'photo' ? { photoId: source.photo.id } : { sourceMediaId: source.mediaId };
}

export function buildJobRequest(
  id: string,
  tool: GenerationTool,
  drafts: GenerationDrafts
): CreateJobApiArg {
  const prompt = drafts[tool].prompt.trim();
  switch (tool) {
    case 'image': {
      const { aspectRatio, style, source } = drafts.image;
      const input = { prompt, aspectRatio, style };
      return source
        ? { id, type: 'image_edit', input: { ...input, ...buildSourceInput(source) } }
        : { id, type: 'image', input };
    }
    case 'video': {
      const { aspectRatio, durationSec, source } = drafts.video;
      return {
        id,
        type: 'video',
        input: { prompt, aspectRatio, durationSec, ...buildSourceInput(source) },
      };
    }
    case 'music': {
      const { genre, isInstrumental } = drafts.music;
      const lyrics = isInstrumental ? '' : drafts.music.lyrics.trim();
      return {
        id,
        type: 'music',
        input: { prompt, genre, isInstrumental, lyrics: lyrics || null },
      };
    }
  }
}
