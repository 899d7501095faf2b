import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow } from '../../design';
import { PhotoUploadNotice, type PhotoUpload } from '../../device';
import {
  generationDraftChanged,
  selectGenerationDrafts,
  useAppDispatch,
  useAppSelector,
  type DraftChanges,
} from '../../state';
import { VIDEO_ASPECT_RATIOS } from '../aspectRatios';
import { AspectRatioPicker } from './AspectRatioPicker';
import { OptionGroup } from './OptionGroup';
import { PromptField } from './PromptField';
import { SourceImageControl } from './SourceImageControl';

const DURATIONS_SEC = [5, 10] as const;

interface VideoFieldsProps {
  isPromptRequired: boolean;
  upload: PhotoUpload;
}

export function VideoFields({ isPromptRequired, upload }: VideoFieldsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectGenerationDrafts(state).video);
  const updateDraft = (video: DraftChanges['video']) => dispatch(generationDraftChanged({ video }));
  return (
    <>
      <PromptField
        tool="video"
        label={draft.source ? t('create.prompt.animate') : t('create.prompt.video')}
        isRequired={isPromptRequired}
        footer={
          <SourceImageControl
            label={t('create.animatePhoto')}
            source={draft.source}
            upload={upload}
            onRemove={() => updateDraft({ source: null })}
          />
        }
      />
      <PhotoUploadNotice upload={upload} />
      <AspectRatioPicker
        options={VIDEO_ASPECT_RATIOS}
        value={draft.aspectRatio}
        onChange={aspectRatio => updateDraft({ aspectRatio })}
      />
      <OptionGroup label={t('create.length')}>
        <ChipRow>
          {DURATIONS_SEC.map(durationSec => (
            <Chip
              key={durationSec}
              testID={`length-${durationSec}`}
              label={t('create.seconds', { seconds: durationSec })}
              style={styles.option}
              isSelected={durationSec === draft.durationSec}
              onPress={() => updateDraft({ durationSec })}
            />
          ))}
        </ChipRow>
      </OptionGroup>
    </>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1 },
});
