import Check from 'lucide-react-native/icons/check';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { useDeferredAction } from './modalLifecycle';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends Pick<
  ListRowProps,
  'icon' | 'subtitle' | 'isDestructive' | 'isDisabled' | 'testID'
> {
  label: string;
  /** Makes the action one option of a single choice. */
  isSelected?: boolean;
  /** Runs after the sheet has closed. */
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children' | 'onClosed'> {
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, title, testID, ...visibility }: ActionSheetProps) {
  const { modalProps, closeAndRun } = useDeferredAction(visibility);
  return (
    <Sheet title={title} testID={testID} {...modalProps}>
      {actions.map(({ label, isSelected, onPress, ...row }) => (
        <ListRow
          key={label}
          title={label}
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          trailing={isSelected && <Icon icon={Check} color="accent" />}
          onPress={() => closeAndRun(onPress)}
          {...row}
        />
      ))}
    </Sheet>
  );
}
