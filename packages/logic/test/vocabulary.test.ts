import { describe, expect, it } from 'vitest';
import {
  findPaintBrand,
  findPaintLine,
  getPaintType,
  listSpellings,
  normalizePaintBrand,
  PAINT_BRANDS,
} from '../src/vocabulary';

describe('paint brands', () => {
  it.each([
    ['Citadel Colour', 'Citadel'],
    ['WARHAMMER COLOUR', 'Citadel'],
    ['the army-painter', 'Army Painter'],
    ['Scale 75', 'Scale75'],
    ['Coat d’Arms', "Coat d'Arms"],
    [' Mossworks ', 'Mossworks'],
  ])('normalizes %j to %j', (brandName, expectedName) => {
    expect(normalizePaintBrand(brandName)).toBe(expectedName);
  });

  it('resolves every spelling to its own brand or line', () => {
    for (const brand of PAINT_BRANDS) {
      for (const spelling of listSpellings(brand)) expect(findPaintBrand(spelling)).toBe(brand);
      for (const line of brand.lines) {
        for (const spelling of listSpellings(line))
          expect(findPaintLine(brand, spelling)).toBe(line);
      }
    }
  });
});

describe('getPaintType', () => {
  it.each([
    ['Citadel', 'Shade', 'Druchii Violet', 'wash'],
    [null, null, 'Nuln Oil', 'wash'],
    ['Citadel', 'Technical', '’Ardcoat', 'varnish'],
    ['Citadel', 'Technical', 'Lahmian Medium', 'medium'],
    ['Citadel', 'Technical', 'Stirland Mud', 'texture'],
    ['Citadel', 'Base', 'Leadbelcher', 'metallic'],
    ['Citadel', 'Base', 'Steel Legion Drab', 'acrylic'],
    ['Vallejo', 'Model Color', 'Medium Sea Grey', 'acrylic'],
    ['Vallejo', null, 'Oily Steel', 'metallic'],
    ['Army Painter', 'Warpaints', 'Strong Tone', 'wash'],
    ['Army Painter', 'Speedpaint 2.0', 'Grim Black', 'contrast'],
    ['Mossworks', 'Inks', 'Sepia', 'ink'],
    ['Mossworks', null, 'Sepia', null],
  ])('classifies %s / %s / %s as %s', (brand, line, name, expectedType) => {
    expect(getPaintType({ brand, line, name })).toBe(expectedType);
  });
});
