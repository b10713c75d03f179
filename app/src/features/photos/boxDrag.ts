import {
  createBlurBox,
  isInsideBlurBox,
  listBlurBoxCorners,
  MAX_BLUR_BOX_COUNT,
  moveBlurBox,
  type BlurBox,
  type ImagePoint,
} from '@kinroam/domain/photos';
import type { DisplaySize } from './BlurPreview';

/** In points: half of a touch target. */
const HANDLE_TOUCH_RADIUS = 22;

export interface BoxSelection {
  blurBoxes: BlurBox[];
  selectedIndex: number | null;
}

export interface Drag {
  origin: ImagePoint;
  position: ImagePoint;
}

/** The topmost box at `point`. */
export function findBoxIndex(blurBoxes: BlurBox[], point: ImagePoint): number | null {
  const index = blurBoxes.map((box) => isInsideBlurBox(point, box)).lastIndexOf(true);
  return index < 0 ? null : index;
}

export function replaceBox(blurBoxes: BlurBox[], selectedIndex: number, box: BlurBox): BoxSelection {
  return {
    blurBoxes: blurBoxes.map((other, index) => (index === selectedIndex ? box : other)),
    selectedIndex,
  };
}

export function addBox(selection: BoxSelection, box: BlurBox): BoxSelection {
  const { blurBoxes } = selection;
  if (blurBoxes.length >= MAX_BLUR_BOX_COUNT) return selection;
  return { blurBoxes: [...blurBoxes, box], selectedIndex: blurBoxes.length };
}

/** Null when the drag began at no handle. The middle of a small box moves it, although handles are in reach. */
function resizeByHandle(
  box: BlurBox,
  origin: ImagePoint,
  offset: ImagePoint,
  size: DisplaySize,
): BlurBox | null {
  const getDistance = ({ x, y }: ImagePoint): number =>
    Math.hypot((x - origin.x) * size.width, (y - origin.y) * size.height);
  const touchRadius = Math.min(
    HANDLE_TOUCH_RADIUS,
    getDistance({ x: box.x + box.w / 2, y: box.y + box.h / 2 }),
  );
  const [nearest] = listBlurBoxCorners(box).sort(
    (first, second) => getDistance(first.corner) - getDistance(second.corner),
  );
  if (nearest === undefined || getDistance(nearest.corner) > touchRadius) return null;
  return createBlurBox(nearest.anchor, { x: nearest.corner.x + offset.x, y: nearest.corner.y + offset.y });
}

/** A drag resizes the selected box from a corner, moves a box from inside it, and draws a new one elsewhere. */
export function applyDrag(
  selection: BoxSelection,
  { origin, position }: Drag,
  size: DisplaySize,
): BoxSelection {
  const { blurBoxes, selectedIndex } = selection;
  const offset = { x: position.x - origin.x, y: position.y - origin.y };

  const selectedBox = selectedIndex === null ? undefined : blurBoxes[selectedIndex];
  const resizedBox = selectedBox && resizeByHandle(selectedBox, origin, offset, size);
  if (selectedIndex !== null && resizedBox) return replaceBox(blurBoxes, selectedIndex, resizedBox);

  const touchedIndex = findBoxIndex(blurBoxes, origin);
  const touchedBox = touchedIndex === null ? undefined : blurBoxes[touchedIndex];
  if (touchedIndex !== null && touchedBox)
    return replaceBox(blurBoxes, touchedIndex, moveBlurBox(touchedBox, offset));

  return addBox(selection, createBlurBox(origin, position));
}
