// The JSON messages between the app and the map page. The page bundles this file: after a change, run
// `npm run generate:map-page`. The namespace import lets esbuild drop the unused parts of zod.
import * as z from 'zod';

export const PIN_KINDS = ['spot', 'sign', 'sighting', 'harvest'] as const;
export type PinKind = (typeof PIN_KINDS)[number];

/** Each value is a key of the theme's palette. */
export const PIN_COLORS = {
  spot: 'primary',
  sign: 'sign',
  sighting: 'sighting',
  harvest: 'harvest',
} as const;

const pointSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });

const pinSchema = pointSchema.extend({
  id: z.string(),
  kind: z.enum(PIN_KINDS),
  label: z.string(),
  /** A key of the `icons` of the same message. */
  icon: z.string(),
  opacity: z.number().min(0).max(1),
  travelBearingDeg: z.number().optional(),
});

const iconSchema = z.object({ viewBoxSize: z.number().positive(), path: z.string() });

const cameraTargetSchema = z.union([
  z.object({ southWest: pointSchema, northEast: pointSchema }),
  // Without `zoom`, the zoom stays as it is.
  z.object({ center: pointSchema, zoom: z.number().optional() }),
]);

const displayOptionsSchema = z.object({
  units: z.enum(['imperial', 'metric']),
  hiddenKinds: z.array(z.enum(PIN_KINDS)),
  /** The selected pin or the dropped pin. */
  selection: pointSchema.nullable(),
  /** Replaces the nearest spot as the centre of the range rings while it is in view. */
  preferredRingCenter: pointSchema.nullable(),
  position: pointSchema.extend({ accuracyMeters: z.number() }).nullable(),
  downwindBearingDeg: z.number().nullable(),
  /** The heights, in points, that native views cover. */
  insets: z.object({ top: z.number(), bottom: z.number() }),
});

export const appMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('createMap'),
    mode: z.enum(['journal', 'picker']),
    options: displayOptionsSchema,
    target: cameraTargetSchema,
  }),
  z.object({ type: z.literal('setOptions'), options: displayOptionsSchema }),
  z.object({ type: z.literal('setPins'), pins: z.array(pinSchema), icons: z.record(z.string(), iconSchema) }),
  z.object({ type: z.literal('moveCamera'), target: cameraTargetSchema }),
  z.object({ type: z.literal('changeZoom'), zoomDelta: z.number(), center: pointSchema.nullable() }),
]);

export const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['ready', 'rendered', 'webGlUnavailable', 'webGlContextLost']) }),
  z.object({ type: z.literal('pinsPressed'), pinIds: z.array(z.string()).min(1), point: pointSchema }),
  z.object({ type: z.literal('mapPressed'), point: pointSchema, zoom: z.number() }),
  z.object({ type: z.literal('mapLongPressed'), point: pointSchema }),
  z.object({ type: z.literal('cameraMoved'), center: pointSchema, zoom: z.number(), isGesture: z.boolean() }),
  z.object({ type: z.literal('ringCenterChanged'), ringCenter: pointSchema.nullable() }),
]);

export type MapPin = z.infer<typeof pinSchema>;
export type PinIcon = z.infer<typeof iconSchema>;
export type CameraTarget = z.infer<typeof cameraTargetSchema>;
export type MapDisplayOptions = z.infer<typeof displayOptionsSchema>;
/** Sent by the app to the page. */
export type AppMessage = z.infer<typeof appMessageSchema>;
/** Sent by the page to the app. */
export type PageMessage = z.infer<typeof pageMessageSchema>;
export type MapPageMode = Extract<AppMessage, { type: 'createMap' }>['mode'];

export const DEFAULT_DISPLAY_OPTIONS: MapDisplayOptions = {
  units: 'imperial',
  hiddenKinds: [],
  selection: null,
  preferredRingCenter: null,
  position: null,
  downwindBearingDeg: null,
  insets: { top: 0, bottom: 0 },
};
