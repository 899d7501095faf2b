import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, ProgressBar, radii, spacing, Spinner, useTheme } from '../design';
import type { PendingPhoto } from './usePhotoUpload';

interface PhotoTileProps {
  onRemove: () => void;
  /** A picture that fills the tile. */
  children: ReactNode;
  testID?: string;
}

/** An attached picture with its Remove button. */
export function PhotoTile({ onRemove, children, testID = 'photo-tile' }: PhotoTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View testID={testID} style={styles.tile}>
      <View style={[styles.picture, { backgroundColor: colors.surfaceRaised }]}>{children}</View>
      <IconButton
        testID={`${testID}-remove`}
        icon={X}
        label={t('common.remove')}
        color="onMedia"
        fill="mediaScrim"
        size={24}
        iconSize={14}
        style={styles.remove}
        onPress={onRemove}
      />
    </View>
  );
}

interface PendingPhotoTileProps {
  photo: PendingPhoto;
  onCancel: (photoId: string) => void;
}

export function PendingPhotoTile({ photo, onCancel }: PendingPhotoTileProps) {
  const { t } = useTranslation();
  return (
    <PhotoTile testID="pending-photo" onRemove={() => onCancel(photo.id)}>
      <Image
        source={{ uri: photo.uri }}
        accessibilityLabel=""
        style={[StyleSheet.absoluteFill, styles.dimmed]}
      />
      <View style={styles.spinner}>
        <Spinner />
      </View>
      <ProgressBar progress={photo.progress} label={t('common.loading')} style={styles.progress} />
    </PhotoTile>
  );
}

const styles = StyleSheet.create({
  tile: { paddingTop: spacing.sm, paddingEnd: spacing.sm },
  picture: {
    width: 68,
    height: 68,
    justifyContent: 'flex-end',
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  remove: {
    position: 'absolute',
    top: 0,
    end: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
  },
  spinner: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: 0.4 },
  progress: { margin: spacing.sm },
});
