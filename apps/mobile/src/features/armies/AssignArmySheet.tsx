import type { Item } from '@shelfwyrm/types';
import type { ReactNode } from 'react';
import { useInventory } from '@/auth/SessionContext';
import { formatCount } from '@/lib/formatCount';
import { showErrorToast, showToast } from '@/state/toastStore';
import { ArmyPickerSheet } from './ArmyPickerSheet';
import { assignToArmy } from './assignToArmy';

interface AssignArmySheetProps {
  miniatures: readonly Item[];
  onAssigned: () => void;
  onClose: () => void;
}

export function AssignArmySheet({
  miniatures,
  onAssigned,
  onClose,
}: AssignArmySheetProps): ReactNode {
  const inventory = useInventory();

  async function assignMiniatures(armyId: string | null): Promise<void> {
    await assignToArmy(inventory, miniatures, armyId);
    showToast(`Moved ${formatCount(miniatures.length, 'unit')}`);
    onAssigned();
  }

  return (
    <ArmyPickerSheet
      onChange={(armyId) => void assignMiniatures(armyId).catch(showErrorToast)}
      onClose={onClose}
    />
  );
}
