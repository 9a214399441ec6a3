import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useInventoryState } from '@/auth/SessionContext';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Footer } from '@/components/Footer';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { AssignArmySheet } from '@/features/armies/AssignArmySheet';
import { useDisclosure } from '@/lib/useDisclosure';
import { layoutStyles } from '@/theme/layoutStyles';
import { DeleteItemsSheet } from './DeleteItemsSheet';

interface SelectionBarProps {
  selectedIds: ReadonlySet<string>;
  onSelectAll: () => void;
  onDone: () => void;
}

export function SelectionBar({ selectedIds, onSelectAll, onDone }: SelectionBarProps): ReactNode {
  const itemsById = useInventoryState((state) => state.items);
  const items = [...selectedIds].flatMap((id) => itemsById.get(id) ?? []);
  const miniatures = items.filter((item) => item.category === 'miniature');
  const assignSheet = useDisclosure();
  const deleteSheet = useDisclosure();
  return (
    <Footer isAboveTabBar>
      <Row>
        <IconButton icon={X} label="Stop selecting" onPress={onDone} />
        <Text variant="bodyStrong" style={layoutStyles.fill}>
          {items.length} selected
        </Text>
        <Button label="Select all" variant="plain" onPress={onSelectAll} />
      </Row>
      <ButtonRow
        buttons={[
          {
            label: 'Assign',
            icon: Shield,
            variant: 'secondary',
            isDisabled: miniatures.length === 0,
            onPress: assignSheet.open,
          },
          {
            label: 'Delete',
            icon: Trash,
            variant: 'danger',
            isDisabled: items.length === 0,
            onPress: deleteSheet.open,
          },
        ]}
      />
      {assignSheet.isOpen && (
        <AssignArmySheet miniatures={miniatures} onAssigned={onDone} onClose={assignSheet.close} />
      )}
      {deleteSheet.isOpen && (
        <DeleteItemsSheet items={items} onDeleted={onDone} onClose={deleteSheet.close} />
      )}
    </Footer>
  );
}
