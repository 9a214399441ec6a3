import type { Army } from '@shelfwyrm/types';
import { getOrCreate } from '../getOrCreate';
import { normalizeText } from '../text';
import type { ParsedRow } from './parseRow';

export type ArmyResolver = (
  row: ParsedRow,
  currentArmyId: string | null,
) => { armyId: string | null; newArmyName: string | null };

/** Maps the id of each army that is not deleted to its name. */
export function indexArmyNames(armies: readonly Army[]): Map<string | null, string> {
  return new Map(
    armies.filter(({ deletedAt }) => deletedAt === null).map(({ id, name }) => [id, name]),
  );
}

export function createArmyResolver(namesById: ReadonlyMap<string | null, string>): ArmyResolver {
  const idsByName = new Map([...namesById].map(([id, name]) => [name, id]));
  const idsByKey = new Map([...namesById].map(([id, name]) => [normalizeText(name), id]));
  const newNamesByKey = new Map<string, string>();

  return ({ id, armyName }, currentArmyId) => {
    // Armies can share a name, so an item stays in its army if the name matches.
    if (!armyName || armyName === namesById.get(currentArmyId)) {
      return { armyId: currentArmyId, newArmyName: null };
    }
    const key = normalizeText(armyName);
    const armyId = idsByName.get(armyName) ?? idsByKey.get(key);
    if (armyId) return { armyId, newArmyName: null };
    // In an export, names that differ only in case belong to different armies.
    return {
      armyId: null,
      newArmyName: id ? armyName : getOrCreate(newNamesByKey, key, () => armyName),
    };
  };
}
