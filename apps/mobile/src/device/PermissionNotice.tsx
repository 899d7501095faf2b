import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '../design';
import { useServices } from '../native';

const ICONS = { microphone: MicOff, camera: CameraOff, gallery: ImageOff };

interface PermissionNoticeProps {
  name: keyof typeof ICONS;
}

/** Says why a refused permission is needed, and links to the system settings. */
export function PermissionNotice({ name }: PermissionNoticeProps) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <Notice
      testID="permission-notice"
      tone="warning"
      icon={ICONS[name]}
      message={t(`permissions.${name}`)}
      action={{ label: t('common.openSettings'), onPress: () => void permissions.openSettings() }}
    />
  );
}
