import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../api';
import { IconButton, spacing } from '../../design';
import { useCopyText } from '../../markdown';
import type { AnswerActions, MessageAction } from './useAnswerActions';

interface AnswerActionRowProps {
  answer: Message;
  actions: AnswerActions;
  onMenuRequest: (answer: Message) => void;
}

export function AnswerActionRow({ answer, actions, onMenuRequest }: AnswerActionRowProps) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const buttons: MessageAction[] = [
    {
      testID: 'answer-copy',
      label: t('common.copy'),
      icon: Copy,
      isDisabled: answer.content === '',
      onPress: () => copyText(answer.content),
    },
    { ...actions.readAloud, testID: 'answer-read-aloud' },
    { ...actions.regenerate, testID: 'answer-regenerate' },
    { ...actions.report, testID: 'answer-report' },
    {
      testID: 'answer-more',
      label: t('common.more'),
      icon: Ellipsis,
      onPress: () => onMenuRequest(answer),
    },
  ];
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <IconButton key={button.testID} color="textMuted" iconSize={18} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the first icon, and not its touch target, with the text.
  row: { flexDirection: 'row', marginStart: -spacing.md },
});
