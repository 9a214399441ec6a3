import { drawCover, drawPaintPot } from './packaging';
import { drawStudio } from './svg';

/** What the preview's camera can show instead of a webcam, by the dev panel's label. */
export const SAMPLE_PHOTOS = {
  'Paint pot': drawPaintPot({
    brand: 'Citadel',
    line: 'Base',
    name: 'Mephiston Red',
    colorHex: '#9A1115',
    capacity: '12 ml',
  }),
  'Indie paint': drawPaintPot({
    brand: 'Mossgate',
    line: 'Acrylics',
    name: 'Bog Lantern',
    colorHex: '#7FA832',
    capacity: '20 ml',
  }),
  'Board game': drawCover({ title: 'Carcassonne', subtitle: '', footer: 'Z-Man Games', hue: 205 }),
  Rulebook: drawCover(
    {
      title: 'Monster Manual',
      subtitle: 'Dungeons & Dragons',
      footer: 'Wizards of the Coast',
      hue: 350,
    },
    520,
  ),
  'Empty desk': drawStudio(30, ''),
};

export type SamplePhotoName = keyof typeof SAMPLE_PHOTOS;
