import type { BlurBox } from '@kinroam/domain/photos';

export interface ImageSize {
  width: number;
  height: number;
}

/** In pixels. `right` and `bottom` are exclusive. It can extend beyond the image. */
export interface PixelRectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function toPixelRectangle({ x, y, w, h }: BlurBox, { width, height }: ImageSize): PixelRectangle {
  return {
    left: Math.floor(x * width),
    top: Math.floor(y * height),
    right: Math.ceil((x + w) * width),
    bottom: Math.ceil((y + h) * height),
  };
}

export function expandRectangle(
  { left, top, right, bottom }: PixelRectangle,
  margin: number,
): PixelRectangle {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function clipRectangle(rectangle: PixelRectangle, { width, height }: ImageSize): PixelRectangle {
  return {
    left: Math.max(0, rectangle.left),
    top: Math.max(0, rectangle.top),
    right: Math.min(width, rectangle.right),
    bottom: Math.min(height, rectangle.bottom),
  };
}

export function containsPixel({ left, top, right, bottom }: PixelRectangle, x: number, y: number): boolean {
  return x >= left && x < right && y >= top && y < bottom;
}
