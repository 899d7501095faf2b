import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button, ErrorText, joinDetails, radii, spacing, Text, useTheme } from '../../design';
import { useErrorMessage } from '../../i18n';
import { detectTextDirection, getDirectionStyle } from '../../markdown';
import {
  selectIsOffline,
  sendMessage,
  useAppDispatch,
  useAppSelector,
  type UnsentMessage,
} from '../../state';
import { MessagePhoto } from '../MessagePhoto';
import { useMenuTrigger } from '../useMenuTrigger';
import { isUnsent, type ThreadMessage } from './buildTurns';

function SendFailure({ message }: { message: UnsentMessage }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const isOffline = useAppSelector(selectIsOffline);
  const { errorCode, createdAt, ...request } = message;
  // The banner reports being offline, and only while that is still true.
  const reason = errorCode !== 'offline' && getErrorMessage(errorCode);
  return (
    <View testID="send-failure" style={styles.failure}>
      <ErrorText
        variant="caption"
        message={joinDetails(t('chat.notSent'), reason)}
        style={styles.shrinkable}
      />
      <Button
        testID="send-retry"
        variant="text"
        size="small"
        icon={RotateCcw}
        label={t('common.retry')}
        isDisabled={isOffline}
        onPress={() => void dispatch(sendMessage(request))}
      />
    </View>
  );
}

interface QuestionProps {
  message: ThreadMessage;
  onMenuRequest: (message: ThreadMessage) => void;
}

export const Question = memo(function Question({ message, onMenuRequest }: QuestionProps) {
  const { colors } = useTheme();
  const { onLongPress, accessibilityProps } = useMenuTrigger(() => onMenuRequest(message));
  const { content, photoIds = [] } = message;
  const fill = { backgroundColor: colors.surfaceRaised };
  return (
    <View style={styles.question}>
      {photoIds.length > 0 && (
        <View style={styles.photos}>
          {photoIds.map(photoId => (
            <View
              key={photoId}
              testID="question-photo"
              style={[styles.photo, fill, { borderColor: colors.border }]}
            >
              <MessagePhoto photoId={photoId} />
            </View>
          ))}
        </View>
      )}
      <Pressable
        testID="question"
        style={({ pressed }) => [styles.bubble, fill, pressed && { backgroundColor: colors.track }]}
        onLongPress={onLongPress}
        {...accessibilityProps}
      >
        <Text style={getDirectionStyle(detectTextDirection(content))}>{content}</Text>
      </Pressable>
      {isUnsent(message) && message.errorCode !== null && <SendFailure message={message} />}
    </View>
  );
});

const styles = StyleSheet.create({
  question: { alignItems: 'flex-end', paddingStart: spacing.xxxl },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderBottomEndRadius: 6,
  },
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  photo: {
    width: 112,
    height: 112,
    borderWidth: 1,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
  shrinkable: { flexShrink: 1 },
});
