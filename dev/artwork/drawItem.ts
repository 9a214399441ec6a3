import type { ItemContent } from '@shelfwyrm/types';
import { drawDice, drawMiniatures } from './objects';
import { drawCover } from './packaging';

const BOOK_WIDTH = 520;

/** Returns an SVG that stands in for a photo of `item`. */
export function drawItem(item: ItemContent, hue: number): string {
  if (item.category === 'miniature')
    return drawMiniatures(hue, item.quantity, item.condition === 'painted');
  if (item.category === 'accessory') return drawDice(hue);
  const subtitle = [item.system, item.edition].filter(Boolean).join(' · ');
  const cover = { title: item.name, subtitle, footer: item.publisher ?? item.brand ?? '', hue };
  return drawCover(cover, item.category === 'book' ? BOOK_WIDTH : undefined);
}
