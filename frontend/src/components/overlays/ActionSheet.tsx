import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Column } from '@/components/ui/layout';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Sheet, type SheetControl } from './Sheet';

export interface SheetAction extends Pick<
  ListRowProps,
  'title' | 'detail' | 'icon' | 'iconColor' | 'isDestructive'
> {
  onSelect: () => void;
}

interface ActionSheetProps extends SheetControl {
  title: string;
  /** False entries are skipped, so that an action can be written as `canEdit && { ... }`. */
  actions: (SheetAction | false)[];
}

/** A menu that closes before its action runs, so the action can open a picker or another sheet. */
export function ActionSheet({ title, actions, isOpen, onClose }: ActionSheetProps): ReactElement {
  const pendingAction = useRef<() => void>(undefined);

  const selectAction = (onSelect: () => void): void => {
    onClose();
    // iOS ignores a request to present a view controller while another is being dismissed.
    if (Platform.OS === 'ios') pendingAction.current = onSelect;
    else onSelect();
  };
  const runPendingAction = (): void => {
    pendingAction.current?.();
    pendingAction.current = undefined;
  };

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} onDismiss={runPendingAction}>
      <Column $gap="sm">
        {actions
          .filter((action) => action !== false)
          .map(({ onSelect, ...rowProps }, index) => (
            <ListRow
              key={index}
              {...rowProps}
              trailing={null}
              onPress={() => selectAction(onSelect)}
            />
          ))}
      </Column>
    </Sheet>
  );
}
