import { coordinatesSchema } from '@kinroam/domain/geo';
import { categorySchema, MAX_MAP_ZOOM } from '@kinroam/domain/places';
import { z } from 'zod';

export const MIN_CAMERA_ZOOM = 0;

export const mapCameraSchema = z.object({
  center: coordinatesSchema,
  zoom: z.number().min(MIN_CAMERA_ZOOM).max(MAX_MAP_ZOOM),
});
export type MapCamera = z.infer<typeof mapCameraSchema>;

/** `label` is the accessible name. */
const markerBaseSchema = coordinatesSchema.extend({ id: z.string(), label: z.string() });

const mapMarkerSchema = z.discriminatedUnion('kind', [
  markerBaseSchema.extend({
    kind: z.literal('place'),
    category: categorySchema,
    /** Drawn under the pin where there is room. */
    caption: z.string(),
    isSelected: z.boolean(),
  }),
  markerBaseSchema.extend({ kind: z.literal('cluster'), count: z.int(), category: categorySchema }),
  markerBaseSchema.extend({ kind: z.literal('stop'), stopNumber: z.int(), caption: z.string() }),
  markerBaseSchema.extend({ kind: z.literal('position') }),
]);
export type MapMarker = z.infer<typeof mapMarkerSchema>;

const mapPaletteSchema = z.object({
  isDark: z.boolean(),
  land: z.string(),
  park: z.string(),
  water: z.string(),
  road: z.string(),
  card: z.string(),
  foreground: z.string(),
  secondaryForeground: z.string(),
  categories: z.record(categorySchema, z.string()),
});
export type MapPalette = z.infer<typeof mapPaletteSchema>;

const mapSceneSchema = z.object({
  label: z.string(),
  palette: mapPaletteSchema,
  /** Markers of kind `stop` are joined by a line, in this order. */
  markers: z.array(mapMarkerSchema),
  /** The height that the app's header covers, in points. The map fades out under it. */
  topInset: z.number(),
  /** Raises the Mapbox logo and the attribution, in points. */
  bottomInset: z.number(),
  /** The height that the attribution and the app's controls cover at the bottom, in points. */
  controlsInset: z.number(),
});
export type MapScene = z.infer<typeof mapSceneSchema>;

/** From the app to the page. After `ready`, the app sends a scene and then a camera. */
export const mapCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setScene'), scene: mapSceneSchema }),
  z.object({ type: z.literal('setCamera'), camera: mapCameraSchema }),
]);
export type MapCommand = z.infer<typeof mapCommandSchema>;

/** With `tiles_failed` the markers are still drawn. With `failed` nothing is. */
const mapStatusSchema = z.enum(['ready', 'tiles_failed', 'failed']);
export type MapStatus = z.infer<typeof mapStatusSchema>;

/** From the page to the app. */
export const mapEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('statusChange'), status: mapStatusSchema }),
  z.object({ type: z.literal('cameraChange'), camera: mapCameraSchema }),
  z.object({ type: z.literal('markerPress'), markerId: z.string() }),
  z.object({ type: z.literal('mapPress'), coordinates: coordinatesSchema }),
]);
export type MapEvent = z.infer<typeof mapEventSchema>;

/** Returns null when `json` is not a JSON string that matches `schema`. */
export function parseMessage<Message>(schema: z.ZodType<Message>, json: string): Message | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
