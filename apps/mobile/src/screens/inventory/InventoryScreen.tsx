import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useInventoryState } from '@/auth/SessionContext';
import { FloatingButton } from '@/components/FloatingButton';
import { TabScreen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { useInterruptedJobNotice } from '@/features/importExport/jobTracking';
import { AddItemSheet } from '@/features/inventory/AddItemSheet';
import { EmptyInventory } from '@/features/inventory/EmptyInventory';
import { InventoryActions } from '@/features/inventory/InventoryActions';
import { ItemFilterBar } from '@/features/inventory/ItemFilterBar';
import { ItemList } from '@/features/inventory/ItemList';
import { SelectionBar } from '@/features/inventory/SelectionBar';
import { SyncProblemBanner } from '@/features/inventory/SyncProblemBanner';
import { useItemFilter } from '@/features/inventory/useItemFilter';
import { useSortedItems } from '@/features/inventory/useItems';
import { useOpenItem } from '@/features/inventory/useOpenItem';
import { usePendingChangeCount } from '@/features/inventory/usePendingChangeCount';
import { useSelection } from '@/features/inventory/useSelection';
import { formatCount } from '@/lib/formatCount';
import { joinFacts } from '@/lib/joinFacts';
import { useDisclosure } from '@/lib/useDisclosure';
import { useIsOnline } from '@/platform/useIsOnline';
import { usePreferences } from '@/state/preferencesStore';

export function InventoryScreen(): ReactNode {
  const navigation = useNavigation();
  const items = useSortedItems();
  const filter = useItemFilter(items);
  const layout = usePreferences((preferences) => preferences.inventoryLayout);
  const { selectedIds, setSelectedIds, toggleId } = useSelection();
  const addSheet = useDisclosure();
  const openItem = useOpenItem();
  const pendingChangeCount = usePendingChangeCount();
  const hasPulled = useInventoryState((state) => state.hasPulled);
  const isOnline = useIsOnline();
  useInterruptedJobNotice();

  function selectVisibleItems(): void {
    setSelectedIds(
      new Set(filter.visibleGroups.flatMap((group) => group.items.map((item) => item.id))),
    );
  }

  return (
    <TabScreen
      title="Hoard"
      summary={joinFacts(
        items.length > 0 || hasPulled ? formatCount(items.length, 'item') : 'Loading',
        !isOnline && 'Offline',
        pendingChangeCount > 0 && `${pendingChangeCount} waiting to sync`,
      )}
      actions={<InventoryActions onStartSelection={() => setSelectedIds(new Set())} />}
    >
      <SyncProblemBanner />
      {items.length === 0 ? (
        <ScrollBody>
          <EmptyInventory onAdd={addSheet.open} />
        </ScrollBody>
      ) : (
        <>
          <ItemFilterBar filter={filter} />
          <ItemList
            filter={filter}
            layout={layout}
            selectedIds={selectedIds}
            onPressItem={selectedIds ? toggleId : openItem}
            onLongPressItem={toggleId}
            onPressArmy={(armyId) => navigation.navigate('ArmyDetail', { armyId })}
          />
        </>
      )}
      {selectedIds ? (
        <SelectionBar
          selectedIds={selectedIds}
          onSelectAll={selectVisibleItems}
          onDone={() => setSelectedIds(null)}
        />
      ) : (
        <FloatingButton label="Add item" onPress={addSheet.open} />
      )}
      {addSheet.isOpen && (
        <AddItemSheet category={filter.category ?? undefined} onClose={addSheet.close} />
      )}
    </TabScreen>
  );
}
