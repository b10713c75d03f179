body {
  margin: 0;
  overflow: hidden;
  background: var(--land);
  --ring: var(--card);
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
}
body.dark {
  --ring: var(--land);
}
#map {
  position: fixed;
  inset: 0;
  font-family: system-ui, sans-serif;
}
#header-scrim {
  position: fixed;
  inset: 0 0 auto;
  height: calc(var(--topInset) * 1.15);
  background: linear-gradient(var(--land) 55%, transparent);
  opacity: 0.85;
  pointer-events: none;
}
.mapboxgl-canvas:focus:not(:focus-visible) {
  outline: none;
}

.mapboxgl-ctrl-bottom-left,
.mapboxgl-ctrl-bottom-right {
  bottom: var(--bottomInset);
  z-index: 5;
}
.mapboxgl-ctrl-bottom-left .mapboxgl-ctrl,
.mapboxgl-ctrl-bottom-right .mapboxgl-ctrl.mapboxgl-compact {
  margin: 0 16px 4px;
}

.marker {
  z-index: 2;
  display: grid;
  place-content: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  font: inherit;
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;
}
.disc {
  position: relative;
  display: grid;
  place-content: center;
  box-sizing: border-box;
  width: var(--diameter, 36px);
  height: var(--diameter, 36px);
  border: 2px solid var(--ring);
  border-radius: 50%;
  background: var(--disc-color, var(--foreground));
  box-shadow: 0 2px 5px rgb(0 0 0 / 25%);
  color: var(--card);
  font-size: 14px;
  font-weight: 600;
  transition:
    transform 150ms ease-out,
    opacity 150ms ease-out;
}
.disc svg {
  width: 18px;
  height: 18px;
  color: #fff;
}
.marker:active .disc {
  transform: scale(0.9);
}
.disc.count {
  --diameter: calc(32px + 5px * var(--magnitude));
}
.badge {
  position: absolute;
  top: -5px;
  right: -6px;
  width: 17px;
  border-radius: 50%;
  background: var(--card);
  box-shadow: 0 1px 2px rgb(0 0 0 / 30%);
  color: var(--foreground);
  font-size: 11px;
  font-weight: 700;
  line-height: 17px;
}
/* Mapbox GL 3 sets a marker's `opacity` and `pointer-events` inline. */
.covered {
  pointer-events: none !important;
}
.covered > * {
  opacity: 0;
}
.stop {
  --diameter: 30px;
}

.marker[aria-pressed='true'] {
  z-index: 3;
}
.marker[aria-pressed='true'] .disc {
  outline: 5px solid color-mix(in srgb, var(--disc-color) 30%, transparent);
  transform: scale(1.35);
}
.marker[aria-pressed='true'] .caption {
  top: 54px;
}

.position {
  z-index: 1;
  --diameter: 20px;
  --disc-color: #1a73e8;
  --ring: #fff;
  background: rgb(26 115 232 / 18%);
  pointer-events: none;
}

.position.covered {
  background: none;
}

.caption {
  visibility: hidden;
  color: var(--foreground);
  font-size: 11px;
  font-weight: 600;
  line-height: 14px;
  text-align: center;
  text-shadow:
    0 0 2px var(--land),
    0 0 2px var(--land),
    0 0 3px var(--land),
    0 0 4px var(--land);
  pointer-events: none;
}
.caption.visible {
  visibility: visible;
}
.marker .caption {
  position: absolute;
  top: 42px;
  left: 50%;
  display: -webkit-box;
  width: max-content;
  max-width: 104px;
  overflow: hidden;
  overflow-wrap: break-word;
  transform: translateX(-50%);
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.route {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  fill: none;
  stroke: var(--foreground);
  stroke-width: 3;
  stroke-dasharray: 0 7;
  stroke-linecap: round;
  pointer-events: none;
}

@media (prefers-reduced-motion: reduce) {
  .disc {
    transition: none;
  }
}
