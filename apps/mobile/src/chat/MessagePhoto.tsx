import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api } from '../api';
import { Icon } from '../design';
import { PhotoImage } from '../device';
import { selectIsOffline, useAppSelector } from '../state';

/** Fills its parent. A message holds only the photo's ID, so the signed URL is fetched here. */
export function MessagePhoto({ photoId }: { photoId: string }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const { data: photo } = api.useGetPhotoQuery(photoId, { skip: isOffline });
  if (photo) return <PhotoImage photo={photo} accessibilityLabel={t('chat.photo')} />;
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Icon icon={ImageIcon} color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
