import { CONFIDENCE_THRESHOLD } from '@shelfwyrm/types';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { loadEvaluationCatalog } from '../../apps/functions/scripts/evaluation/loadEvaluationCatalog';
import { createTestIdentifier } from '../../apps/functions/test/scan/createTestIdentifier';
import { SAMPLE_PHOTOS, type SamplePhotoName } from '../artwork/samplePhotos';

const catalog = loadEvaluationCatalog();
const { identifyImage } = createTestIdentifier(() => catalog);

async function identifySample(sampleName: SamplePhotoName): ReturnType<typeof identifyImage> {
  return identifyImage(await sharp(Buffer.from(SAMPLE_PHOTOS[sampleName])).jpeg().toBuffer());
}

it.each([
  ['Paint pot', { brand: 'Citadel', line: 'Base', name: 'Mephiston Red', capacity: '12 ml' }],
  ['Board game', { category: 'board_game', name: 'Carcassonne', publisher: 'Z-Man Games' }],
  [
    'Rulebook',
    { name: 'Monster Manual', system: 'Dungeons & Dragons', publisher: 'Wizards of the Coast' },
  ],
] as const)('identifies the sample %j', async (sampleName, expectedFields) => {
  expect((await identifySample(sampleName)).confidentFields).toMatchObject(expectedFields);
});

it('takes an uncertain color from the paint around a white label', async () => {
  const { result } = await identifySample('Indie paint');
  expect(result?.fields).toMatchObject({
    brand: 'Mossgate',
    name: 'Bog Lantern',
    capacity: '20 ml',
  });
  const [red = 0, green = 0, blue = 0] = Buffer.from(
    result?.fields.colorHex?.slice(1) ?? '',
    'hex',
  );
  expect(Math.hypot(red - 0x7f, green - 0xa8, blue - 0x32)).toBeLessThan(30);
  expect(result?.confidence.colorHex).toBeLessThan(CONFIDENCE_THRESHOLD);
});

it('finds nothing in the sample "Empty desk"', async () => {
  expect((await identifySample('Empty desk')).result).toBeNull();
});
