import { z } from 'zod';

export const MAX_BLUR_BOX_COUNT = 20;
/** As a fraction of the image's width or height. */
export const MIN_BLUR_BOX_SIZE = 0.03;

const fractionSchema = z.number().min(0).max(1);

/** A rectangle in fractions of the upright image, from its top left corner. */
export const blurBoxSchema = z.object({
  x: fractionSchema.lt(1),
  y: fractionSchema.lt(1),
  w: fractionSchema.positive(),
  h: fractionSchema.positive(),
});
export type BlurBox = z.infer<typeof blurBoxSchema>;

export const blurBoxListSchema = z.array(blurBoxSchema).max(MAX_BLUR_BOX_COUNT);

/** A position or an offset in fractions of the image. It can lie outside the image. */
export interface ImagePoint {
  x: number;
  y: number;
}

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the nearest box that has the minimum size and lies inside the image. */
function fitBlurBox(box: BlurBox): BlurBox {
  const w = clampValue(box.w, MIN_BLUR_BOX_SIZE, 1);
  const h = clampValue(box.h, MIN_BLUR_BOX_SIZE, 1);
  return { x: clampValue(box.x, 0, 1 - w), y: clampValue(box.y, 0, 1 - h), w, h };
}

export function createBlurBox(corner: ImagePoint, oppositeCorner: ImagePoint): BlurBox {
  const xValues = [corner.x, oppositeCorner.x].map((x) => clampValue(x, 0, 1));
  const yValues = [corner.y, oppositeCorner.y].map((y) => clampValue(y, 0, 1));
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return fitBlurBox({ x, y, w: Math.max(...xValues) - x, h: Math.max(...yValues) - y });
}

export function moveBlurBox(box: BlurBox, offset: ImagePoint): BlurBox {
  return fitBlurBox({ ...box, x: box.x + offset.x, y: box.y + offset.y });
}

/** Scales `box` about its centre. */
export function scaleBlurBox({ x, y, w, h }: BlurBox, factor: number): BlurBox {
  const growth = (factor - 1) / 2;
  return fitBlurBox({ x: x - w * growth, y: y - h * growth, w: w * factor, h: h * factor });
}

export function isInsideBlurBox(point: ImagePoint, { x, y, w, h }: BlurBox): boolean {
  return point.x >= x && point.x <= x + w && point.y >= y && point.y <= y + h;
}

/** Each corner of `box`, with the corner that stays fixed when it is dragged. */
export function listBlurBoxCorners({ x, y, w, h }: BlurBox): { corner: ImagePoint; anchor: ImagePoint }[] {
  return [0, 1].flatMap((row) =>
    [0, 1].map((column) => ({
      corner: { x: x + w * column, y: y + h * row },
      anchor: { x: x + w * (1 - column), y: y + h * (1 - row) },
    })),
  );
}
