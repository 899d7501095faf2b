import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TOUCH_SIZE, radii } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface SearchFieldProps extends Omit<InputProps, 'style'> {
  value: string;
  /** Also the accessibility label. */
  placeholder: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceRaised }]}>
      <Icon icon={Search} size={18} color="textMuted" />
      <Input
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          iconSize={18}
          color="textMuted"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

interface SearchFieldButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
}

/** Looks like an empty `SearchField`, and opens a screen that has one. */
export function SearchFieldButton({ label, ...props }: SearchFieldButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable style={[styles.field, { backgroundColor: colors.surfaceRaised }]} {...props}>
      <Icon icon={Search} size={18} color="textMuted" />
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 14,
    borderRadius: radii.control,
  },
  label: { flex: 1 },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
