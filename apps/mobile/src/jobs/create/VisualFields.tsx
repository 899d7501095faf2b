import { useTranslation } from 'react-i18next';

import { PhotoUploadNotice, type PhotoUpload } from '../../device';
import {
  generationDraftChanged,
  selectGenerationDrafts,
  useAppDispatch,
  useAppSelector,
  type DraftChanges,
} from '../../state';
import { ASPECT_RATIOS, type VisualTool } from '../aspectRatios';
import { AspectRatioPicker } from './AspectRatioPicker';
import { LengthPicker } from './LengthPicker';
import { PromptField } from './PromptField';
import { SourceImageControl } from './SourceImageControl';
import { StylePicker } from './StylePicker';

const SOURCE_LABELS = {
  image: { button: 'create.editPhoto', prompt: 'create.prompt.edit' },
  video: { button: 'create.animatePhoto', prompt: 'create.prompt.animate' },
} as const;

interface VisualFieldsProps {
  tool: VisualTool;
  isPromptRequired: boolean;
  upload: PhotoUpload;
}

/** The fields of an image or a video. */
export function VisualFields({ tool, isPromptRequired, upload }: VisualFieldsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const drafts = useAppSelector(selectGenerationDrafts);
  const { source, aspectRatio } = drafts[tool];
  const updateDraft = (changes: DraftChanges[VisualTool]) =>
    dispatch(generationDraftChanged({ [tool]: changes }));
  return (
    <>
      <PromptField
        tool={tool}
        label={source ? t(SOURCE_LABELS[tool].prompt) : t(`create.prompt.${tool}`)}
        isRequired={isPromptRequired}
        footer={
          <SourceImageControl
            label={t(SOURCE_LABELS[tool].button)}
            source={source}
            upload={upload}
            onRemove={() => updateDraft({ source: null })}
          />
        }
      />
      <PhotoUploadNotice upload={upload} />
      <AspectRatioPicker
        options={ASPECT_RATIOS[tool]}
        value={aspectRatio}
        onChange={option => updateDraft({ aspectRatio: option })}
      />
      {tool === 'image' ? (
        <StylePicker value={drafts.image.style} onChange={style => updateDraft({ style })} />
      ) : (
        <LengthPicker
          value={drafts.video.durationSec}
          onChange={durationSec => updateDraft({ durationSec })}
        />
      )}
    </>
  );
}
