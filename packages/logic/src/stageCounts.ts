import { paintingStageSchema, type StageCounts } from '@shelfwyrm/types';

/**
 * Returns `stageCounts` adjusted to sum to `quantity`. Added units are unassembled; removed units
 * are taken from the earliest stages first.
 */
export function resizeStageCounts(
  stageCounts: StageCounts | null,
  quantity: number,
): StageCounts | null {
  if (stageCounts === null) return null;
  const resized = { ...stageCounts };
  let unallocatedCount = quantity;
  for (const stage of [...paintingStageSchema.options].reverse()) {
    resized[stage] = Math.min(stageCounts[stage], unallocatedCount);
    unallocatedCount -= resized[stage];
  }
  resized.unassembled += unallocatedCount;
  return resized;
}
