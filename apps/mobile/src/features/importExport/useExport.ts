import { exportItemsToCsv, sortItems, toCalendarDate } from '@shelfwyrm/logic';
import { AppError } from '@shelfwyrm/types';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useInventory } from '@/auth/SessionContext';
import { usePlatform } from '@/platform/PlatformContext';
import { showErrorToast } from '@/state/toastStore';

export function useExport(): UseMutationResult<void, unknown, void> {
  const { store } = useInventory();
  const { shareFile } = usePlatform();
  return useMutation({
    mutationFn() {
      const { items, armies, hasPulled } = store.getState();
      if (!hasPulled)
        throw new AppError('inventory_incomplete', 'The first pull has not completed');
      const csv = exportItemsToCsv(sortItems([...items.values()], 'name'), [...armies.values()]);
      return shareFile({
        fileName: `shelfwyrm-${toCalendarDate(new Date())}.csv`,
        mimeType: 'text/csv',
        bytes: new TextEncoder().encode(csv),
      });
    },
    onError: showErrorToast,
  });
}
