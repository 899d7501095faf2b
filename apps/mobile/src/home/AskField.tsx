import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, Input, spacing, Text, useIsCompact, useTheme } from '../design';
import { selectIsOffline, useAppSelector } from '../state';

interface AskFieldProps {
  onSubmit: (question: string) => void;
  onDictate: () => void;
}

export function AskField({ onSubmit, onDictate }: AskFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const isOffline = useAppSelector(selectIsOffline);
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const question = text.trim();

  function handleSubmit(): void {
    if (question === '' || isOffline) return;
    onSubmit(question);
    setText('');
  }

  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: isFocused ? colors.accent : colors.border },
      ]}
    >
      {!isCompact && <Icon icon={Sparkles} color="accent" />}
      <View style={styles.inputBox}>
        {/* Unlike a placeholder, this text wraps. */}
        <Text aria-hidden color="textMuted" style={text !== '' && styles.invisible}>
          {t('home.ask')}
        </Text>
        <Input
          testID="ask-input"
          aria-label={t('home.ask')}
          value={text}
          enterKeyHint="send"
          style={StyleSheet.absoluteFill}
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      {question === '' ? (
        <IconButton
          testID="ask-dictate"
          icon={Mic}
          color="textMuted"
          label={t('home.dictate')}
          isDisabled={isOffline}
          onPress={onDictate}
        />
      ) : (
        <IconButton
          testID="ask-send"
          icon={ArrowUp}
          color="onAccent"
          fill="accent"
          size={36}
          label={t('home.send')}
          isDisabled={isOffline}
          onPress={handleSubmit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderWidth: 1,
    borderRadius: 25,
  },
  inputBox: { flex: 1, justifyContent: 'center', minHeight: 48, paddingVertical: spacing.xs },
  invisible: { opacity: 0 },
});
