import type { ReactNode } from 'react';
import { RowGroup } from '../Card';
import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  title: string;
  /** `false` entries are skipped. */
  actions: (ListRowProps | false)[];
  onClose: () => void;
}

/** A list of actions, each of which closes the sheet. */
export function MenuSheet({ title, actions, onClose }: MenuSheetProps): ReactNode {
  function runAction(action: ListRowProps): void {
    onClose();
    action.onPress?.();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map(
          (action) =>
            action && <ListRow key={action.title} {...action} onPress={() => runAction(action)} />,
        )}
      </RowGroup>
    </Sheet>
  );
}
