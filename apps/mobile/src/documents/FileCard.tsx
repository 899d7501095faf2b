import FileX from 'lucide-react-native/icons/file-x';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  IconButton,
  spacing,
  Spinner,
  Text,
  TintedIcon,
  ToolIcon,
  Touchable,
  useHasLargeText,
} from '../design';

interface FileCardProps {
  fileName: string;
  status: string;
  isBusy?: boolean;
  errorMessage?: string | null;
  onPress?: () => void;
  /** The button at the end of the card. */
  action: ComponentProps<typeof IconButton>;
  retry?: { isDisabled: boolean; onPress: () => void };
  /** Shown below the row, at the full width. */
  children?: ReactNode;
  testID: string;
}

/** The layout that a PDF keeps through all of its statuses. */
export function FileCard({
  fileName,
  status,
  isBusy,
  errorMessage,
  onPress,
  action,
  retry,
  children,
  testID,
}: FileCardProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const icon = errorMessage ? <TintedIcon icon={FileX} color="danger" /> : <ToolIcon tool="pdf" />;
  const Summary = onPress ? Touchable : View;
  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.row}>
        <Summary testID={`${testID}-summary`} style={styles.summary} onPress={onPress}>
          {!hasLargeText && icon}
          <View style={styles.texts}>
            <Text font="semibold" numberOfLines={2} hasOwnDirection>
              {fileName}
            </Text>
            <Text variant="secondary" color="textMuted" isTabular={isBusy}>
              {status}
            </Text>
          </View>
          {isBusy && <Spinner color="pdf" />}
        </Summary>
        <IconButton color="textMuted" {...action} />
      </View>
      {errorMessage ? (
        <Text role="alert" variant="secondary" color="danger" style={styles.footer}>
          {errorMessage}
        </Text>
      ) : null}
      {children && <View style={styles.footer}>{children}</View>}
      {retry && (
        <Button
          testID={`${testID}-retry`}
          variant="secondary"
          size="small"
          label={t('common.retry')}
          style={styles.retry}
          {...retry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingEnd: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  footer: { paddingTop: spacing.xs, paddingEnd: spacing.sm },
  retry: { alignSelf: 'flex-start' },
});
