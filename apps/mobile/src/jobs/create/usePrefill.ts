import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { api, MAX_PROMPT_CODE_POINTS } from '../../api';
import { useToast } from '../../design';
import { useLatest } from '../../device';
import type { CreateParams } from '../../navigation/types';
import {
  callApi,
  EMPTY_DRAFTS,
  generationDraftChanged,
  generationToolSelected,
  selectGenerationDrafts,
  selectJobs,
  useAppDispatch,
  type AppThunk,
  type DraftChanges,
  type GenerationTool,
  type SourceImage,
} from '../../state';
import { ASPECT_RATIOS, findClosestAspectRatio, parseAspectRatio } from '../aspectRatios';
import { truncateText } from '../truncateText';
import { STYLE_PRESETS } from './stylePresets';

export function hasPrefill(params: CreateParams | undefined): boolean {
  return params?.prompt !== undefined || params?.sourceMediaId !== undefined;
}

function buildDraft(tool: GenerationTool, params: CreateParams): DraftChanges {
  const prompt = truncateText(params.prompt ?? '', MAX_PROMPT_CODE_POINTS[tool]);
  const source: SourceImage | null = params.sourceMediaId
    ? { type: 'media', mediaId: params.sourceMediaId }
    : null;
  const aspectRatio = ASPECT_RATIOS.image.find(option => option === params.aspectRatio) ?? '1:1';
  switch (tool) {
    case 'image': {
      const style = STYLE_PRESETS.find(preset => preset.style === params.style)?.style ?? null;
      return { image: { prompt, source, aspectRatio, style } };
    }
    case 'video':
      return {
        video: {
          prompt,
          source,
          aspectRatio: findClosestAspectRatio(ASPECT_RATIOS.video, parseAspectRatio(aspectRatio)),
        },
      };
    case 'music':
      return { music: { ...EMPTY_DRAFTS.music, prompt } };
  }
}

function attachPhoto(tool: GenerationTool, photoId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    // Without the photo the form still offers the prompt, and the button to attach another.
    const photo = await dispatch(callApi(api.endpoints.getPhoto, photoId)).catch(() => null);
    if (photo) dispatch(generationDraftChanged({ [tool]: { source: { type: 'photo', photo } } }));
  };
}

/** Applies `params`, and returns the change that restores an unsubmitted draft that they replaced. */
function applyParams(params: CreateParams): AppThunk<DraftChanges | null> {
  return (dispatch, getState) => {
    const tool = params.tool ?? 'image';
    const previousDraft = selectGenerationDrafts(getState())[tool];
    dispatch(generationToolSelected(tool));
    if (!hasPrefill(params)) return null;
    dispatch(generationDraftChanged(buildDraft(tool, params)));
    if (params.sourcePhotoId) void dispatch(attachPhoto(tool, params.sourcePhotoId));

    const submittedTexts = selectJobs(getState()).flatMap(({ input }) => [
      input.prompt,
      input.lyrics,
    ]);
    const typedTexts = [
      previousDraft.prompt,
      'lyrics' in previousDraft ? previousDraft.lyrics : '',
    ];
    const isKept = typedTexts.every(text =>
      ['', params.prompt, ...submittedTexts].includes(text.trim())
    );
    return isKept ? null : { [tool]: previousDraft };
  };
}

/** Fills the form from the route's params, and offers Undo when that replaces typed text. */
export function usePrefill(params: CreateParams | undefined): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const offerUndo = useLatest((restoration: DraftChanges) =>
    showToast({
      message: t('create.draftReplaced'),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(generationDraftChanged(restoration)),
      },
    })
  );

  useEffect(() => {
    const restoration = params && dispatch(applyParams(params));
    if (restoration) offerUndo.current(restoration);
  }, [dispatch, offerUndo, params]);
}
