/** Joins the keys of a phrase's lines. */
export const LINE_SEPARATOR = '|';

const EDIT_PENALTY = 1;
const LOOKALIKE_PENALTY = 0.2;
/** The ends of a line are often hidden by the curve of a bottle, so missing them costs less. */
const TRUNCATION_PENALTY = 0.3;
const LOOKALIKE_GROUPS = ['o0dq', 'il1tj', 's5', 'b8', 'gc', 'ec', 'ef', 'uv', 'vy', 'mnh', 'z2'];

/** Bit N is set for the character codes in group N of `LOOKALIKE_GROUPS`. */
const LOOKALIKE_MASKS = Uint16Array.from({ length: 128 }, (_, code) =>
  LOOKALIKE_GROUPS.reduce(
    (mask, group, index) => mask | (Number(group.includes(String.fromCharCode(code))) << index),
    0,
  ),
);

function scoreCharacters(firstCode: number, secondCode: number): number {
  if (firstCode === secondCode) return 1;
  return (LOOKALIKE_MASKS[firstCode] ?? 0) & (LOOKALIKE_MASKS[secondCode] ?? 0)
    ? -LOOKALIKE_PENALTY
    : -EDIT_PENALTY;
}

/**
 * Global alignment score of a known name and OCR text, both folded by `createNameKey`: 1 per equal
 * character, less the penalties. An exact reading scores `expectedKey.length`.
 */
export function alignText(expectedKey: string, observedKey: string): number {
  const scores: number[] = [];
  for (let column = 0; column <= expectedKey.length; column++)
    scores.push(-column * TRUNCATION_PENALTY);

  for (let row = 0; row < observedKey.length; row++) {
    if (observedKey[row] === LINE_SEPARATOR) continue;
    const isLineEnd = (observedKey[row + 1] ?? LINE_SEPARATOR) === LINE_SEPARATOR;
    const deletionPenalty = isLineEnd ? TRUNCATION_PENALTY : EDIT_PENALTY;
    let diagonal = scores[0] ?? 0;
    let left = diagonal - EDIT_PENALTY;
    scores[0] = left;
    for (let column = 1; column <= expectedKey.length; column++) {
      const above = scores[column] ?? 0;
      const pairScore = scoreCharacters(
        expectedKey.charCodeAt(column - 1),
        observedKey.charCodeAt(row),
      );
      left = Math.max(diagonal + pairScore, above - EDIT_PENALTY, left - deletionPenalty);
      scores[column] = left;
      diagonal = above;
    }
  }
  return scores[expectedKey.length] ?? 0;
}

/** Like a similarity, but over the observed characters only: 1 for any exact fragment of the name. */
export function measureAgreement(expectedKey: string, observedKey: string): number {
  const observedLength = observedKey.replaceAll(LINE_SEPARATOR, '').length;
  const hiddenLength = Math.max(0, expectedKey.length - observedLength);
  return (alignText(expectedKey, observedKey) + hiddenLength * TRUNCATION_PENALTY) / observedLength;
}
