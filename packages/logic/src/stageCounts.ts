import {
  paintingStageSchema,
  type ItemContent,
  type PaintingStage,
  type StageCounts,
} from '@shelfwyrm/types';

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

export function createStageCounts(stage: PaintingStage, quantity: number): StageCounts {
  return { unassembled: 0, assembled: 0, primed: 0, painted: 0, [stage]: quantity };
}

type Unit = Pick<ItemContent, 'stageCounts' | 'condition' | 'quantity'>;

/** A unit whose progress was never recorded is painted if its condition says so, and otherwise unassembled. */
export function getStageCounts({ stageCounts, condition, quantity }: Unit): StageCounts {
  return (
    stageCounts ?? createStageCounts(condition === 'painted' ? 'painted' : 'unassembled', quantity)
  );
}

export function countModels(counts: StageCounts): number {
  return paintingStageSchema.options.reduce((sum, stage) => sum + counts[stage], 0);
}

export function sumStageCounts(units: readonly Unit[]): StageCounts {
  const totals = createStageCounts('unassembled', 0);
  for (const counts of units.map(getStageCounts)) {
    for (const stage of paintingStageSchema.options) totals[stage] += counts[stage];
  }
  return totals;
}

function moveModel(
  counts: StageCounts,
  fromStage?: PaintingStage,
  toStage?: PaintingStage,
): StageCounts | null {
  if (!fromStage || !toStage || counts[fromStage] === 0) return null;
  return { ...counts, [fromStage]: counts[fromStage] - 1, [toStage]: counts[toStage] + 1 };
}

function listEarlierStages(stage: PaintingStage): PaintingStage[] {
  return paintingStageSchema.options.slice(0, paintingStageSchema.options.indexOf(stage)).reverse();
}

/** Moves one model to `stage` from the nearest earlier stage that has one. Returns `null` if none has. */
export function advanceModel(counts: StageCounts, stage: PaintingStage): StageCounts | null {
  return moveModel(
    counts,
    listEarlierStages(stage).find((earlierStage) => counts[earlierStage] > 0),
    stage,
  );
}

/** Moves one model from `stage` to the stage before it. Returns `null` if that is impossible. */
export function revertModel(counts: StageCounts, stage: PaintingStage): StageCounts | null {
  return moveModel(counts, stage, listEarlierStages(stage)[0]);
}
