import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { useDisclosure } from '@/lib/useDisclosure';
import { ViewOptionsSheet } from './ViewOptionsSheet';

/** The buttons in the inventory's header. */
export function InventoryActions({
  onStartSelection,
}: {
  onStartSelection: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const viewSheet = useDisclosure();
  const menuSheet = useDisclosure();
  return (
    <>
      <IconButton icon={Shield} label="Armies" onPress={() => navigation.navigate('Armies')} />
      <IconButton icon={ArrowUpDown} label="Sort and view" onPress={viewSheet.open} />
      <IconButton icon={Ellipsis} label="More" onPress={menuSheet.open} />
      {viewSheet.isOpen && <ViewOptionsSheet onClose={viewSheet.close} />}
      {menuSheet.isOpen && (
        <MenuSheet
          title="Your Hoard"
          onClose={menuSheet.close}
          actions={[{ icon: ListChecks, title: 'Select items', onPress: onStartSelection }]}
        />
      )}
    </>
  );
}
