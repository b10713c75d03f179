/** In order of priority: the selected pin, other markers, the basemap's labels. */
const CAPTION_SELECTORS = [
  '.marker[aria-pressed=true] .caption',
  '.marker:not([aria-pressed=true]) .caption',
  '.caption:not(.marker *)',
];

function doRectanglesOverlap(first: DOMRect, second: DOMRect): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** The top edge of the app's controls, from the `--controlsInset` of the current scene. */
function getControlsTop(): number {
  return window.innerHeight - parseFloat(document.body.style.getPropertyValue('--controlsInset'));
}

/** Shows each caption that is wholly in view and overlaps no marker, app control or caption of higher priority. */
export function hideOverlappingCaptions(): void {
  const occupiedRectangles = [...document.querySelectorAll('.disc, #header-scrim')].map((disc) =>
    disc.getBoundingClientRect(),
  );
  const captions = CAPTION_SELECTORS.flatMap((selector) => [...document.querySelectorAll(selector)]).map(
    (element) => ({ element, rectangle: element.getBoundingClientRect() }),
  );
  const controlsTop = getControlsTop();

  for (const { element, rectangle } of captions) {
    const isInView =
      rectangle.left >= 0 && rectangle.right <= window.innerWidth && rectangle.bottom <= controlsTop;
    const hasRoom = isInView && !occupiedRectangles.some((other) => doRectanglesOverlap(rectangle, other));
    element.classList.toggle('visible', hasRoom);
    if (hasRoom) occupiedRectangles.push(rectangle);
  }
}
