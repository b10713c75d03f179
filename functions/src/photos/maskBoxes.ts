import type { BlurBox } from '@kinroam/domain/photos';
import sharp from 'sharp';
import {
  clipRectangle,
  containsPixel,
  expandRectangle,
  toPixelRectangle,
  type ImageSize,
  type PixelRectangle,
} from './pixelRectangles';

export const CHANNEL_COUNT = 3;

/**
 * JPEG compression spreads a pixel over its 16-pixel block, and chroma upsampling and resizing spread it a
 * little further. The padding covers that spread.
 */
const PADDING_PIXELS = 24;
const FEATHER_PIXELS = 16;
const SAMPLE_COUNT_PER_EDGE = 32;
const GRID_SIZE = 10;
const NEUTRAL_GREY = 160;

/** Interleaved RGB, row by row. */
export interface RawImage extends ImageSize {
  pixels: Buffer;
}

interface ColorSample {
  x: number;
  y: number;
  color: Buffer;
}

function getPixelOffset(image: ImageSize, x: number, y: number): number {
  return (y * image.width + x) * CHANNEL_COUNT;
}

function erasePixels(image: RawImage, mask: PixelRectangle): void {
  const { left, top, right, bottom } = clipRectangle(mask, image);
  for (let y = top; y < bottom; y++) {
    image.pixels.fill(NEUTRAL_GREY, getPixelOffset(image, left, y), getPixelOffset(image, right, y));
  }
}

/** The colours just outside `mask`, leaving out those that another of `allMasks` covers. */
function sampleSurroundings(
  image: RawImage,
  mask: PixelRectangle,
  allMasks: PixelRectangle[],
): ColorSample[] {
  const { left, top, right, bottom } = clipRectangle(expandRectangle(mask, 1), image);
  const positions = Array.from({ length: SAMPLE_COUNT_PER_EDGE }, (_, index) => {
    const fraction = (index + 0.5) / SAMPLE_COUNT_PER_EDGE;
    const x = Math.floor(left + (right - left) * fraction);
    const y = Math.floor(top + (bottom - top) * fraction);
    return [
      { x, y: top },
      { x, y: bottom - 1 },
      { x: left, y },
      { x: right - 1, y },
    ];
  }).flat();

  return positions
    .filter(({ x, y }) => !allMasks.some((otherMask) => containsPixel(otherMask, x, y)))
    .map(({ x, y }) => {
      const offset = getPixelOffset(image, x, y);
      return { x, y, color: image.pixels.subarray(offset, offset + CHANNEL_COUNT) };
    });
}

/** Inverse distance weighting. Neutral grey when the masks cover all the surroundings. */
function interpolateColor(samples: ColorSample[], x: number, y: number): number[] {
  if (samples.length === 0) return [NEUTRAL_GREY, NEUTRAL_GREY, NEUTRAL_GREY];
  let [red, green, blue, weightSum] = [0, 0, 0, 0];
  for (const sample of samples) {
    const weight = 1 / ((sample.x - x) ** 2 + (sample.y - y) ** 2 + FEATHER_PIXELS ** 2) ** 2;
    red += sample.color.readUInt8(0) * weight;
    green += sample.color.readUInt8(1) * weight;
    blue += sample.color.readUInt8(2) * weight;
    weightSum += weight;
  }
  return [red, green, blue].map((sum) => Math.round(sum / weightSum));
}

/** A smooth image of the size of `area`, scaled up from a coarse grid of interpolated colours. */
async function createFill(samples: ColorSample[], area: PixelRectangle): Promise<RawImage> {
  const width = area.right - area.left;
  const height = area.bottom - area.top;
  const grid = Array.from({ length: GRID_SIZE ** 2 }, (_, index) => {
    const x = area.left + (((index % GRID_SIZE) + 0.5) * width) / GRID_SIZE;
    const y = area.top + ((Math.floor(index / GRID_SIZE) + 0.5) * height) / GRID_SIZE;
    return interpolateColor(samples, x, y);
  });
  const pixels = await sharp(Buffer.from(grid.flat()), {
    raw: { width: GRID_SIZE, height: GRID_SIZE, channels: CHANNEL_COUNT },
  })
    .resize(width, height, { fit: 'fill' })
    .raw()
    .toBuffer();
  return { pixels, width, height };
}

/** Draws `fill` over `area`: opaque inside `mask`, and fading to nothing outside it. */
function blendFill(image: RawImage, fill: RawImage, area: PixelRectangle, mask: PixelRectangle): void {
  for (let y = area.top; y < area.bottom; y++) {
    const rowDistance = Math.max(0, mask.top - y, y + 1 - mask.bottom);
    for (let x = area.left; x < area.right; x++) {
      const opacity = 1 - Math.max(rowDistance, mask.left - x, x + 1 - mask.right) / FEATHER_PIXELS;
      const imageOffset = getPixelOffset(image, x, y);
      const fillOffset = getPixelOffset(fill, x - area.left, y - area.top);
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const imageValue = image.pixels[imageOffset + channel] ?? 0;
        const fillValue = fill.pixels[fillOffset + channel] ?? 0;
        image.pixels[imageOffset + channel] = imageValue + (fillValue - imageValue) * opacity;
      }
    }
  }
}

/**
 * Replaces each padded box in `image` with a blend of the colours around it. A Gaussian blur could be
 * reversed; here every box is erased before any colour is read, so the result holds nothing of what was covered.
 */
export async function maskBoxes(image: RawImage, blurBoxes: BlurBox[]): Promise<void> {
  const masks = blurBoxes.map((box) => expandRectangle(toPixelRectangle(box, image), PADDING_PIXELS));
  masks.forEach((mask) => erasePixels(image, mask));

  for (const mask of masks) {
    const area = clipRectangle(expandRectangle(mask, FEATHER_PIXELS), image);
    blendFill(image, await createFill(sampleSurroundings(image, mask, masks), area), area, mask);
  }
}
