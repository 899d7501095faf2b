import { Text, type TextProps } from './Text';

export function SectionLabel(props: TextProps) {
  return <Text variant="label" color="textMuted" role="heading" {...props} />;
}
