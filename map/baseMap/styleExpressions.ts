import type { ExpressionSpecification } from 'maplibre-gl';
import { DETAIL_MIN_ZOOM, type LabelKind, type RoadKind, type VectorLayerName } from './packFormat';

export interface LayerOptions {
  sourceId: 'vector' | 'overzoom';
  keepsDetail: boolean;
}

interface LayerBase {
  id: string;
  source: string;
  'source-layer': VectorLayerName;
  minzoom: number;
  maxzoom: number;
}

type ZoomStop = [zoom: number, value: number | string | ExpressionSpecification];

export const FADE_START_ZOOM = 13;
export const FADE_END_ZOOM = 14.5;
const STYLE_MAX_ZOOM = 24;

export function interpolateByZoom(...stops: ZoomStop[]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()] as ExpressionSpecification;
}

export function matchKind(kind: LabelKind | RoadKind): ExpressionSpecification {
  return ['==', ['get', 'kind'], kind];
}

/** Returns `opacity`, fading to 0 at FADE_END_ZOOM unless `keepsDetail` is set. */
export function getFadingOpacity(
  { keepsDetail }: LayerOptions,
  opacity = 1,
): number | ExpressionSpecification {
  return keepsDetail ? opacity : interpolateByZoom([FADE_START_ZOOM, opacity], [FADE_END_ZOOM, 0]);
}

/** Returns the id, source and zoom range of a layer. `variant` distinguishes the layers of one `sourceLayer`. */
export function createLayerBase(
  options: LayerOptions,
  sourceLayer: VectorLayerName,
  variant: string,
): LayerBase {
  return {
    id: `${options.sourceId}-${sourceLayer}-${variant}`,
    source: options.sourceId,
    'source-layer': sourceLayer,
    minzoom: options.sourceId === 'overzoom' ? DETAIL_MIN_ZOOM : 0,
    maxzoom: options.keepsDetail ? STYLE_MAX_ZOOM : FADE_END_ZOOM,
  };
}
