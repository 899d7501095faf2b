import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Flag from 'lucide-react-native/icons/flag';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { MAX_PROMPT_CODE_POINTS, type Message } from '../../api';
import { toolIcons, type IconComponent, type SheetAction } from '../../design';
import { useErrorToast } from '../../device';
import type { RootScreenProps } from '../../navigation/types';
import { regenerateAnswer, selectIsOffline, useAppDispatch, useAppSelector } from '../../state';
import { createPrompt } from './createPrompt';
import type { ReadAloud } from './useReadAloud';

export interface MessageAction extends SheetAction {
  icon: IconComponent;
}

export type AnswerActions = Record<
  'readAloud' | 'regenerate' | 'makeImage' | 'makeSong' | 'report',
  MessageAction
>;

interface AnswerActionOptions {
  canSend: boolean;
  readAloud: ReadAloud;
  onReport: (messageId: string) => void;
}

/** Returns a function that builds the actions shared by an answer's menu and its icon row. */
export function useAnswerActions({
  canSend,
  readAloud,
  onReport,
}: AnswerActionOptions): (answer: Message) => AnswerActions {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Chat'>['navigation']>();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const isOffline = useAppSelector(selectIsOffline);

  function openCreateTool(tool: 'image' | 'music', answer: Message) {
    const prompt = createPrompt(answer.content, MAX_PROMPT_CODE_POINTS[tool]);
    navigation.popTo('Tabs', { screen: 'Create', params: { tool, prompt } });
  }

  return answer => {
    const isEmpty = answer.content.trim() === '';
    const isBeingRead = readAloud.messageId === answer.id;
    return {
      readAloud: {
        testID: 'action-read-aloud',
        label: isBeingRead ? t('common.stop') : t('chat.readAloud'),
        icon: isBeingRead ? CircleStop : Volume2,
        isDisabled: isEmpty || (isOffline && !isBeingRead),
        onPress: () => (isBeingRead ? readAloud.stop() : readAloud.start(answer.id)),
      },
      regenerate: {
        testID: 'action-regenerate',
        label: t('chat.regenerate'),
        icon: RefreshCw,
        isDisabled: !canSend,
        onPress: () => void dispatch(regenerateAnswer(answer)).catch(showError),
      },
      makeImage: {
        testID: 'action-make-image',
        label: t('chat.makeImage'),
        icon: toolIcons.image,
        isDisabled: isEmpty,
        onPress: () => openCreateTool('image', answer),
      },
      makeSong: {
        testID: 'action-make-song',
        label: t('chat.makeSong'),
        icon: toolIcons.music,
        isDisabled: isEmpty,
        onPress: () => openCreateTool('music', answer),
      },
      report: {
        testID: 'action-report',
        label: t('common.report'),
        icon: Flag,
        isDisabled: isEmpty,
        onPress: () => onReport(answer.id),
      },
    };
  };
}
