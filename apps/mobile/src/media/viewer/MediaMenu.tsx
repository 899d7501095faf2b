import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaItem } from '../../api';
import { ActionSheet, IconButton, toolIcons, type SheetAction } from '../../design';
import { useCopyText } from '../../markdown';

interface MediaMenuProps {
  item: MediaItem;
  onReport: () => void;
}

/** The header button with the viewer's less frequent actions. */
export function MediaMenu({ item, onReport }: MediaMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyText = useCopyText();
  const [isVisible, setIsVisible] = useState(false);
  const { id, type, lyrics } = item;

  const actions: SheetAction[] = [];
  if (type === 'image') {
    actions.push({
      testID: 'next-avatar',
      label: t('media.useAsAvatar'),
      icon: toolIcons.characters,
      onPress: () => navigation.navigate('CharacterEditor', { avatarMediaId: id }),
    });
  }
  if (lyrics)
    actions.push({ label: t('media.copyLyrics'), icon: Copy, onPress: () => copyText(lyrics) });
  actions.push({
    testID: 'media-report',
    label: t('common.report'),
    icon: Flag,
    onPress: onReport,
  });

  return (
    <>
      <IconButton
        testID="media-menu"
        icon={Ellipsis}
        label={t('common.more')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet actions={actions} isVisible={isVisible} onClose={() => setIsVisible(false)} />
    </>
  );
}
