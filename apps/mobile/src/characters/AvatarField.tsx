import Drama from 'lucide-react-native/icons/drama';
import ImageIcon from 'lucide-react-native/icons/image';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PROMPT_CODE_POINTS } from '../api';
import {
  Avatar,
  Chip,
  Notice,
  PromptDialog,
  radii,
  spacing,
  Spinner,
  useDeferredAction,
  useTheme,
} from '../design';
import { PhotoImage, PhotoUploadNotice } from '../device';
import { selectIsOffline, useAppSelector } from '../state';
import type { CharacterForm } from './characterForm';
import type { AvatarPicker } from './useAvatarPicker';

const AVATAR_SIZE = 96;

interface AvatarFieldProps {
  form: CharacterForm;
  picker: AvatarPicker;
}

export function AvatarField({ form, picker }: AvatarFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useAppSelector(selectIsOffline);
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const [prompt, setPrompt] = useState('');
  const { modalProps, closeAndRun } = useDeferredAction({
    isVisible: isPromptVisible,
    onClose: () => setIsPromptVisible(false),
  });
  const isDisabled = isOffline || picker.isBusy;

  function handlePromptSubmit(text: string) {
    setPrompt(text);
    // The request can open the consent sheet, and iOS presents one modal at a time.
    closeAndRun(() => picker.generateAvatar(text));
  }

  return (
    <View style={styles.field}>
      <View style={styles.avatar}>
        <Avatar icon={Drama} gradient="teal" size={AVATAR_SIZE} />
        {form.avatar && (
          <View testID="avatar-photo" style={StyleSheet.absoluteFill}>
            <PhotoImage photo={form.avatar} />
          </View>
        )}
        {picker.isBusy && (
          <View
            style={[StyleSheet.absoluteFill, styles.busy, { backgroundColor: colors.mediaScrim }]}
          >
            <Spinner color="onMedia" />
          </View>
        )}
      </View>
      <View style={styles.actions}>
        <Chip
          testID="avatar-generate"
          icon={Sparkles}
          label={t('characters.generateAvatar')}
          isDisabled={isDisabled}
          onPress={() => setIsPromptVisible(true)}
        />
        <Chip
          testID="avatar-choose"
          icon={ImageIcon}
          label={t('characters.choosePhoto')}
          isDisabled={isDisabled}
          onPress={() => void picker.upload.pickPhotos('gallery')}
        />
      </View>
      <PhotoUploadNotice upload={picker.upload} />
      {picker.errorMessage && <Notice tone="danger" message={picker.errorMessage} />}
      <PromptDialog
        {...modalProps}
        title={t('characters.avatarTitle')}
        message={t('characters.avatarCost')}
        label={t('characters.avatarPrompt')}
        initialValue={prompt || form.name}
        maxCodePoints={MAX_PROMPT_CODE_POINTS.image}
        confirmLabel={t('characters.generateAvatar')}
        onSubmit={handlePromptSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  avatar: { alignSelf: 'center', borderRadius: radii.full, overflow: 'hidden' },
  busy: { alignItems: 'center', justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
