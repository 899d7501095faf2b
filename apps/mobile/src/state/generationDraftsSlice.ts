import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AspectRatio, Genre, ImageStyle, Photo } from '../api';

export type GenerationTool = 'image' | 'video' | 'music';

/** The picture that an edit or a video starts from. */
export type SourceImage = { type: 'photo'; photo: Photo } | { type: 'media'; mediaId: string };

export interface GenerationDrafts {
  image: {
    prompt: string;
    aspectRatio: AspectRatio;
    style: ImageStyle | null;
    source: SourceImage | null;
  };
  video: {
    prompt: string;
    aspectRatio: '16:9' | '9:16';
    durationSec: 5 | 10;
    source: SourceImage | null;
  };
  music: { prompt: string; lyrics: string; genre: Genre | null; isInstrumental: boolean };
}

export type DraftChanges = { [Tool in GenerationTool]?: Partial<GenerationDrafts[Tool]> };

export const EMPTY_DRAFTS: GenerationDrafts = {
  image: { prompt: '', aspectRatio: '1:1', style: null, source: null },
  video: { prompt: '', aspectRatio: '16:9', durationSec: 5, source: null },
  music: { prompt: '', lyrics: '', genre: null, isInstrumental: false },
};

/** The forms of the Create screen. They are persisted, and kept after a submit. */
export const generationDraftsSlice = createSlice({
  name: 'generationDrafts',
  initialState: { tool: 'image' as GenerationTool, drafts: EMPTY_DRAFTS },
  reducers: {
    generationToolSelected(state, action: PayloadAction<GenerationTool>) {
      state.tool = action.payload;
    },
    generationDraftChanged({ drafts }, { payload }: PayloadAction<DraftChanges>) {
      Object.assign(drafts.image, payload.image);
      Object.assign(drafts.video, payload.video);
      Object.assign(drafts.music, payload.music);
    },
  },
  selectors: {
    selectGenerationTool: state => state.tool,
    selectGenerationDrafts: state => state.drafts,
  },
});

export const { generationToolSelected, generationDraftChanged } = generationDraftsSlice.actions;
export const { selectGenerationTool, selectGenerationDrafts } = generationDraftsSlice.selectors;
