import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, IconButton } from '../../design';

// Estimates, in points, of the Chat list's header: its padding and icon with a margin for wide
// scripts, and one character each.
const FIXED_WIDTH = 145;
const TITLE_CHARACTER_WIDTH = 18;
const LABEL_CHARACTER_WIDTH = 8;

/** Shows only its icon when the label would make the header's title wrap. */
export function NewChatButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const label = t('chat.newChat');
  const textWidth =
    t('chatList.title').length * TITLE_CHARACTER_WIDTH + label.length * LABEL_CHARACTER_WIDTH;
  const props = {
    testID: 'new-chat',
    icon: SquarePen,
    label,
    onPress: () => navigation.navigate('Chat'),
  };
  if (FIXED_WIDTH + textWidth * fontScale <= width) return <Button size="small" {...props} />;
  return <IconButton color="onAccent" fill="accent" {...props} />;
}
