import { useTranslation } from 'react-i18next';

import { PhotoUploadNotice, type PhotoUpload } from '../../device';
import {
  generationDraftChanged,
  selectGenerationDrafts,
  useAppDispatch,
  useAppSelector,
  type DraftChanges,
} from '../../state';
import { IMAGE_ASPECT_RATIOS } from '../aspectRatios';
import { AspectRatioPicker } from './AspectRatioPicker';
import { PromptField } from './PromptField';
import { SourceImageControl } from './SourceImageControl';
import { StylePicker } from './StylePicker';

interface ImageFieldsProps {
  isPromptRequired: boolean;
  upload: PhotoUpload;
}

export function ImageFields({ isPromptRequired, upload }: ImageFieldsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectGenerationDrafts(state).image);
  const updateDraft = (image: DraftChanges['image']) => dispatch(generationDraftChanged({ image }));
  return (
    <>
      <PromptField
        tool="image"
        label={draft.source ? t('create.prompt.edit') : t('create.prompt.image')}
        isRequired={isPromptRequired}
        footer={
          <SourceImageControl
            label={t('create.editPhoto')}
            source={draft.source}
            upload={upload}
            onRemove={() => updateDraft({ source: null })}
          />
        }
      />
      <PhotoUploadNotice upload={upload} />
      <AspectRatioPicker
        options={IMAGE_ASPECT_RATIOS}
        value={draft.aspectRatio}
        onChange={aspectRatio => updateDraft({ aspectRatio })}
      />
      <StylePicker value={draft.style} onChange={style => updateDraft({ style })} />
    </>
  );
}
