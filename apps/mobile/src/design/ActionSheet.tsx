import Check from 'lucide-react-native/icons/check';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { useDeferredAction } from './modalLifecycle';
import { Sheet, type SheetProps } from './Sheet';
import { SwitchTrack } from './Switch';

export interface SheetAction extends Pick<
  ListRowProps,
  'icon' | 'subtitle' | 'numberOfLines' | 'isDestructive' | 'isDisabled' | 'testID'
> {
  label: string;
  /** Makes the action one option of a single choice. */
  isSelected?: boolean;
  /** Makes the action a switch. */
  isOn?: boolean;
  /** Runs after the sheet has closed. */
  onPress: () => void;
}

interface ActionSheetProps extends Omit<SheetProps, 'children' | 'onClosed'> {
  actions: readonly SheetAction[];
}

function getStateProps({
  isSelected,
  isOn,
}: Pick<SheetAction, 'isSelected' | 'isOn'>): Partial<ListRowProps> {
  if (isOn !== undefined)
    return { role: 'switch', 'aria-checked': isOn, indicator: <SwitchTrack value={isOn} /> };
  if (isSelected === undefined) return {};
  return {
    role: 'radio',
    'aria-checked': isSelected,
    indicator: isSelected && <Icon icon={Check} color="accent" />,
  };
}

export function ActionSheet({ actions, title, testID, ...visibility }: ActionSheetProps) {
  const { modalProps, closeAndRun } = useDeferredAction(visibility);
  return (
    <Sheet title={title} testID={testID} {...modalProps}>
      {actions.map(({ label, isSelected, isOn, onPress, ...row }, index) => (
        <ListRow
          key={index}
          title={label}
          {...getStateProps({ isSelected, isOn })}
          onPress={() => closeAndRun(onPress)}
          {...row}
        />
      ))}
    </Sheet>
  );
}
