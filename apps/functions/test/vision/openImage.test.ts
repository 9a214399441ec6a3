import { LIMITS } from '@shelfwyrm/types';
import { describe, expect, it } from 'vitest';
import { decodeBitmap } from '../../src/vision/bitmap';
import { openImage } from '../../src/vision/openImage';
import { createCanvas, renderLabel } from './renderLabel';

describe('openImage', () => {
  it.each(['jpeg', 'png', 'webp', 'avif'] as const)('accepts %s', async (format) => {
    const image = await openImage(await createCanvas(32, 16).toFormat(format).toBuffer());
    expect(await image.metadata()).toMatchObject({ width: 32, height: 16 });
  });

  it('applies the EXIF orientation', async () => {
    const bytes = await createCanvas(32, 16).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { info } = await (await openImage(bytes)).toBuffer({ resolveWithObject: true });
    expect(info).toMatchObject({ width: 16, height: 32 });
  });

  it.each([
    ['empty input', Buffer.alloc(0)],
    ['text', Buffer.from('name,brand')],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
    ['a JPEG signature without an image', Buffer.from('ffd8ffe000000000', 'hex')],
  ])('rejects %s with image_invalid', async (_, bytes) => {
    await expect(openImage(bytes)).rejects.toMatchObject({ code: 'image_invalid' });
  });

  it('rejects truncated pixel data with image_invalid', async () => {
    const bytes = await renderLabel([['Truncated', 80]]);
    await expect(openImage(bytes.subarray(0, bytes.length / 2))).rejects.toMatchObject({
      code: 'image_invalid',
    });
  });

  it('rejects more than uploadBytes with image_too_large', async () => {
    await expect(openImage(Buffer.alloc(LIMITS.uploadBytes + 1))).rejects.toMatchObject({
      code: 'image_too_large',
    });
  });

  it('rejects more than uploadPixels from the header alone', async () => {
    const bytes = await createCanvas(8, 8).jpeg().toBuffer();
    const frameOffset = bytes.indexOf('ffc0', 0, 'hex');
    bytes.writeUInt16BE(8_000, frameOffset + 5);
    bytes.writeUInt16BE(8_000, frameOffset + 7);
    await expect(openImage(bytes)).rejects.toMatchObject({ code: 'image_too_large' });
  });
});

describe('decodeBitmap', () => {
  it('rejects truncated pixel data with image_invalid', async () => {
    const image = await renderLabel([['Lighthouse', 56]]);
    await expect(decodeBitmap(image.subarray(0, image.length / 2))).rejects.toMatchObject({
      code: 'image_invalid',
    });
  });

  it.each([
    ['grayscale', createCanvas(2, 2).toColourspace('b-w').jpeg()],
    ['16-bit', createCanvas(2, 2).toColourspace('rgb16').png()],
    ['transparent', createCanvas(2, 2, 'black').ensureAlpha(0).png()],
  ])('converts a %s image to opaque RGBA', async (_, image) => {
    const { data } = await decodeBitmap(await image.toBuffer());
    expect([...data]).toEqual(Array(16).fill(255));
  });
});
