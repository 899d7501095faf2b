import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api } from '../api';
import { Icon } from '../design';
import { PhotoImage } from '../device';
import { useServices } from '../native';
import {
  deletePhotoFile,
  selectIsOffline,
  selectPhotoFile,
  useAppDispatch,
  useAppSelector,
} from '../state';

/** Fills its parent with the device's copy of a photo, or loads the photo from a signed URL. */
export function MessagePhoto({ photoId }: { photoId: string }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const file = useAppSelector(state => selectPhotoFile(state, photoId));
  const { data: photo } = api.useGetPhotoQuery(photoId, { skip: isOffline || file !== undefined });
  // The image library cannot delete one file from its disk cache, so a deleted photo would stay.
  const imageProps = { accessibilityLabel: t('chat.photo'), cachePolicy: 'memory' } as const;

  // `photo` outlasts its skipped query, so a visible photo does not reload when its copy is stored.
  if (photo && !(isOffline && file)) return <PhotoImage photo={photo} {...imageProps} />;
  if (file) {
    return (
      <Image
        source={{ uri: files.resolveFile(file).uri }}
        style={StyleSheet.absoluteFill}
        onError={() => void dispatch(deletePhotoFile(photoId))}
        {...imageProps}
      />
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Icon icon={ImageIcon} color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
