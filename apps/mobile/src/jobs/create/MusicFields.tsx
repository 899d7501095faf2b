import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Piano from 'lucide-react-native/icons/piano';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LYRICS_CODE_POINTS, type Genre } from '../../api';
import { Card, Chip, ChipRow, ListRow, Switch, TextField, TintedIcon } from '../../design';
import { isTooLong } from '../../i18n';
import {
  generationDraftChanged,
  selectGenerationDrafts,
  useAppDispatch,
  useAppSelector,
  type DraftChanges,
} from '../../state';
import { OptionGroup } from './OptionGroup';
import { PromptField } from './PromptField';

const GENRES: Genre[] = [
  'pop',
  'rock',
  'hip_hop',
  'lo_fi',
  'jazz',
  'electronic',
  'folk',
  'classical',
];

export function MusicFields({ isPromptRequired }: { isPromptRequired: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectGenerationDrafts(state).music);
  const updateDraft = (music: DraftChanges['music']) => dispatch(generationDraftChanged({ music }));
  const [isEditingLyrics, setIsEditingLyrics] = useState(false);
  const hasLyricsField = !draft.isInstrumental && (isEditingLyrics || draft.lyrics !== '');
  return (
    <>
      <PromptField tool="music" label={t('create.prompt.music')} isRequired={isPromptRequired} />
      <OptionGroup label={t('create.genre')}>
        <ChipRow>
          {GENRES.map(genre => (
            <Chip
              key={genre}
              testID={`genre-${genre}`}
              label={t(`create.genres.${genre}`)}
              isSelected={genre === draft.genre}
              onPress={() => updateDraft({ genre: genre === draft.genre ? null : genre })}
            />
          ))}
        </ChipRow>
      </OptionGroup>
      {hasLyricsField && (
        <TextField
          testID="create-lyrics"
          label={t('create.lyrics')}
          placeholder={t('create.lyricsHint')}
          multiline
          autoFocus={isEditingLyrics}
          value={draft.lyrics}
          maxCodePoints={MAX_LYRICS_CODE_POINTS}
          error={
            isTooLong(draft.lyrics, MAX_LYRICS_CODE_POINTS)
              ? t('common.tooLong', { max: MAX_LYRICS_CODE_POINTS })
              : null
          }
          onChangeText={lyrics => updateDraft({ lyrics })}
          onFocus={() => setIsEditingLyrics(true)}
          onBlur={() => setIsEditingLyrics(false)}
        />
      )}
      <Card isList>
        {!hasLyricsField && (
          <ListRow
            testID="add-lyrics"
            title={t('create.lyrics')}
            subtitle={t('create.lyricsHint')}
            leading={<TintedIcon icon={MicVocal} color="music" size={40} />}
            hasChevron
            isDisabled={draft.isInstrumental}
            onPress={() => setIsEditingLyrics(true)}
          />
        )}
        <ListRow
          title={t('create.instrumental')}
          subtitle={t('create.instrumentalHint')}
          leading={<TintedIcon icon={Piano} color="music" size={40} />}
          trailing={
            <Switch
              testID="instrumental"
              label={t('create.instrumental')}
              value={draft.isInstrumental}
              onValueChange={isInstrumental => updateDraft({ isInstrumental })}
            />
          }
        />
      </Card>
    </>
  );
}
