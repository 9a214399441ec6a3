import type { CharacterClass, ModelOutput } from './ocrModels';

const MIN_ALTERNATIVE_PROBABILITY = 0.01;

export interface DecodedText {
  text: string;
  /** Mean probability of the characters, from 0 to 1. */
  confidence: number;
  /** The plausible characters of each CTC time step, most probable first. `''` is the blank. */
  steps: string[][];
}

/** Converts one character per CTC time step to text. */
export function collapsePath(characters: string[]): string {
  return characters
    .filter((character, index) => character !== characters[index - 1])
    .join('')
    .replace(/ +/g, ' ')
    .trim();
}

export function getGreedyPath(steps: string[][]): string[] {
  return steps.map(([character = '']) => character);
}

/** Greedy CTC decoding restricted to `characterClasses`. */
export function decodeText(output: ModelOutput, characterClasses: CharacterClass[]): DecodedText {
  const [, stepCount = 0, classCount = 0] = output.dims;
  const steps: string[][] = [];
  const probabilities: number[] = [];
  for (let step = 0; step < stepCount; step++) {
    const options = [];
    let maxProbability = 0;
    for (const { classIndex, character } of characterClasses) {
      const probability = output.data[step * classCount + classIndex] ?? 0;
      if (probability > Math.min(maxProbability, MIN_ALTERNATIVE_PROBABILITY))
        options.push({ character, probability });
      maxProbability = Math.max(maxProbability, probability);
    }
    const characters = options
      .sort((first, second) => second.probability - first.probability)
      .filter(({ probability }, index) => index === 0 || probability > MIN_ALTERNATIVE_PROBABILITY)
      .map(({ character }) => character);
    if (characters[0]?.trim() && characters[0] !== steps.at(-1)?.[0])
      probabilities.push(maxProbability);
    steps.push(characters);
  }
  const probabilitySum = probabilities.reduce((sum, probability) => sum + probability, 0);
  return {
    text: collapsePath(getGreedyPath(steps)),
    confidence: probabilitySum / Math.max(1, probabilities.length),
    steps,
  };
}
