import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 46/1 5/1' } };

/** A sharp pipeline whose pixel at (x, y) has the colour `getColor(x, y)`. */
export function drawImage(width, height, getColor) {
  const pixels = Buffer.alloc(width * height * 3);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) pixels.set(getColor(x, y), (y * width + x) * 3);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export function drawChequerboard(width, height) {
  return drawImage(width, height, (x, y) => (((x >> 3) + (y >> 3)) % 2 ? [240, 240, 240] : [20, 20, 20]));
}

/** The mean difference between horizontal neighbours in `box`: high for detail, near 0 for a mask. */
export async function measureDetail(jpeg, box) {
  const { width, height } = await sharp(jpeg).metadata();
  const region = {
    left: Math.round(box.x * width),
    top: Math.round(box.y * height),
    width: Math.floor(box.w * width),
    height: Math.floor(box.h * height),
  };
  const pixels = await sharp(jpeg).extract(region).greyscale().raw().toBuffer();
  const differences = pixels.map((value, index) =>
    index % region.width ? Math.abs(value - pixels[index - 1]) : 0,
  );
  return differences.reduce((sum, difference) => sum + difference, 0) / pixels.length;
}

export async function listMetadataKinds(jpeg) {
  const metadata = await sharp(jpeg).metadata();
  return ['exif', 'xmp', 'iptc', 'icc', 'orientation'].filter((kind) => metadata[kind] !== undefined);
}

export async function createUploadRequest(overrides = {}) {
  return {
    photoId: randomUUID(),
    jpegBase64: (await drawChequerboard(160, 120).jpeg().toBuffer()).toString('base64'),
    blurBoxes: [],
    confirmedNoIdentifiableChild: true,
    ...overrides,
  };
}
