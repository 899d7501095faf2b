import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../design';

const DIAMETER = 38;

interface SendButtonProps {
  isAnswering: boolean;
  canSend: boolean;
  onSend: () => void;
  onStop: () => void;
}

/** Send, or Stop in the same position while an answer streams. */
export function SendButton({ isAnswering, canSend, onSend, onStop }: SendButtonProps) {
  const { t } = useTranslation();
  if (isAnswering) {
    return (
      <IconButton
        testID="composer-stop"
        icon={Square}
        iconSize={13}
        isFilled
        color="onAccent"
        fill="accent"
        size={DIAMETER}
        label={t('common.stop')}
        onPress={onStop}
      />
    );
  }
  return (
    <IconButton
      testID="composer-send"
      icon={ArrowUp}
      color={canSend ? 'onAccent' : 'text'}
      fill={canSend ? 'accent' : 'track'}
      size={DIAMETER}
      label={t('chat.send')}
      isDisabled={!canSend}
      onPress={onSend}
    />
  );
}
