import { useCallback, useState } from 'react';

export interface Selection {
  /** `null` outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  setSelectedIds: (ids: ReadonlySet<string> | null) => void;
  toggleId: (id: string) => void;
}

export function useSelection(initialIds?: readonly string[]): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(
    initialIds ? new Set(initialIds) : null,
  );
  const toggleId = useCallback((id: string) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);
  return { selectedIds, setSelectedIds, toggleId };
}
