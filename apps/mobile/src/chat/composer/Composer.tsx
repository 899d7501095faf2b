import Mic from 'lucide-react-native/icons/mic';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CharacterCounter, IconButton, Notice, spacing, useTheme } from '../../design';
import {
  PendingPhotoTile,
  PhotoTile,
  PhotoUploadNotice,
  useLatest,
  usePhotoUpload,
} from '../../device';
import { countCodePoints } from '../../i18n';
import { selectIsOffline, useAppSelector } from '../../state';
import { MessagePhoto } from '../MessagePhoto';
import type { ChatControls } from '../useChatControls';
import { AttachButton } from './AttachButton';
import { DictationBar, DictationNotice } from './DictationBar';
import { GrowingInput } from './GrowingInput';
import { SendButton } from './SendButton';
import { useDictation } from './useDictation';
import { useDraft } from './useDraft';

export const MAX_MESSAGE_CODE_POINTS = 16_000;
const MAX_PHOTO_COUNT = 4;

interface ComposerProps {
  controls: ChatControls;
  placeholder: string;
  draftKey: string | null;
  initialText?: string;
  initialPhotoIds?: string[];
  shouldFocus?: boolean;
  shouldDictate?: boolean;
}

export function Composer({
  controls,
  placeholder,
  draftKey,
  initialText,
  initialPhotoIds = [],
  shouldFocus,
  shouldDictate,
}: ComposerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useAppSelector(selectIsOffline);
  const { text, setText, clear } = useDraft(draftKey, initialText);
  const [photoIds, setPhotoIds] = useState(initialPhotoIds);
  const [isFocused, setIsFocused] = useState(false);
  const upload = usePhotoUpload(photo => setPhotoIds(ids => [...ids, photo.id]));
  const dictation = useDictation(
    useCallback(
      spokenText => setText(typedText => `${typedText.trimEnd()} ${spokenText}`.trimStart()),
      [setText]
    )
  );

  const dictationRef = useLatest(dictation);
  useEffect(() => {
    if (shouldDictate) void dictationRef.current.start();
  }, [dictationRef, shouldDictate]);

  const photoCount = photoIds.length + upload.pendingPhotos.length;
  const content = text.trim() || (photoCount > 0 ? t('chat.photoQuestion') : '');
  const isTooLong = countCodePoints(content) > MAX_MESSAGE_CODE_POINTS;
  const isComplete = content !== '' && !isTooLong && upload.pendingPhotos.length === 0;

  function handleSend() {
    clear();
    setPhotoIds([]);
    controls.send({ content, photoIds });
  }

  return (
    <View style={styles.composer}>
      <PhotoUploadNotice upload={upload} />
      <DictationNotice dictation={dictation} />
      {isTooLong && (
        <Notice
          testID="composer-too-long"
          tone="danger"
          message={t('common.tooLong', { max: MAX_MESSAGE_CODE_POINTS })}
        />
      )}
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: isFocused ? colors.textMuted : colors.border,
          },
        ]}
      >
        {photoCount > 0 && (
          <View style={styles.photos}>
            {photoIds.map(photoId => (
              <PhotoTile
                key={photoId}
                onRemove={() => setPhotoIds(photoIds.filter(id => id !== photoId))}
              >
                <MessagePhoto photoId={photoId} />
              </PhotoTile>
            ))}
            {upload.pendingPhotos.map(photo => (
              <PendingPhotoTile key={photo.id} photo={photo} onCancel={upload.cancelUpload} />
            ))}
          </View>
        )}
        {dictation.isActive ? (
          <DictationBar dictation={dictation} />
        ) : (
          <View style={styles.row}>
            <AttachButton
              upload={upload}
              remainingPhotoCount={MAX_PHOTO_COUNT - photoCount}
              isDisabled={isOffline}
            />
            <GrowingInput
              testID="composer-input"
              value={text}
              placeholder={placeholder}
              autoFocus={shouldFocus}
              onChangeText={setText}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
            />
            <IconButton
              testID="composer-dictate"
              icon={Mic}
              color="textSecondary"
              label={t('chat.dictate')}
              isDisabled={isOffline}
              onPress={() => void dictation.start()}
            />
            <SendButton
              isAnswering={controls.isAnswering}
              canSend={controls.canSend && isComplete}
              onSend={handleSend}
              onStop={controls.stop}
            />
          </View>
        )}
      </View>
      {isTooLong && <CharacterCounter text={content} maxCodePoints={MAX_MESSAGE_CODE_POINTS} />}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  frame: { padding: 3, borderWidth: 1, borderRadius: 26 },
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 2,
    paddingStart: spacing.sm,
    paddingBottom: spacing.xs,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
});
