import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import Heart from 'lucide-react-native/icons/heart';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pipette from 'lucide-react-native/icons/pipette';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { useExport } from '@/features/importExport/useExport';
import { useDisclosure } from '@/lib/useDisclosure';
import { ViewOptionsSheet } from './ViewOptionsSheet';

/** The buttons in the inventory's header. */
export function InventoryActions({
  onStartSelection,
}: {
  onStartSelection: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const exportInventory = useExport();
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
          actions={[
            {
              icon: Heart,
              tone: 'paint',
              title: 'Wishlist',
              onPress: () => navigation.navigate('Wishlist'),
            },
            {
              icon: ChartPie,
              tone: 'info',
              title: 'Statistics',
              onPress: () => navigation.navigate('Statistics'),
            },
            {
              icon: Pipette,
              tone: 'puzzle',
              title: 'Match a colour',
              onPress: () => navigation.navigate('ColorMatch'),
            },
            { icon: ListChecks, title: 'Select items', onPress: onStartSelection },
            {
              icon: FileInput,
              title: 'Import from a file',
              onPress: () => navigation.navigate('Import'),
            },
            { icon: FileOutput, title: 'Export as CSV', onPress: exportInventory.mutate },
          ]}
        />
      )}
    </>
  );
}
