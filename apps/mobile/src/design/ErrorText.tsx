import { Text, type TextProps } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface ErrorTextProps extends Omit<TextProps, 'children'> {
  message: string;
}

/** The error beside a field or a message. */
export function ErrorText({ message, ...props }: ErrorTextProps) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="secondary" color="danger" {...props}>
      {message}
    </Text>
  );
}
