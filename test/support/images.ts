import sharp from 'sharp';
import { SAMPLE_PHOTOS, type SamplePhotoName } from '../../dev/artwork/samplePhotos';

export function renderJpeg(svg: string) {
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

export function renderSamplePhoto(name: SamplePhotoName) {
  return renderJpeg(SAMPLE_PHOTOS[name]);
}

/** Returns a sample photo in the shape that Playwright's file chooser takes. */
export async function createPhotoFile(name: SamplePhotoName) {
  return { name: `${name}.jpg`, mimeType: 'image/jpeg', buffer: await renderSamplePhoto(name) };
}
