import { Button, type ButtonProps } from './Button';

interface ChipProps extends Omit<ButtonProps, 'variant' | 'size'> {
  /** Makes the chip one option of a single choice. Without it the chip is a button. */
  isSelected?: boolean;
}

export function Chip({ isSelected, ...props }: ChipProps) {
  return (
    <Button
      size="small"
      variant={isSelected ? 'primary' : 'outline'}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      {...props}
    />
  );
}
