import { Map as MapLibreMap, type StyleSpecification } from 'maplibre-gl';
import type { MapPageMode } from '../src/domain/map/mapMessages';
import { createBaseStyle, registerBaseImages, registerTileProtocol } from './baseMap';
import { MAX_ZOOM } from './camera';
import { EMPTY_SOURCE } from './geoJson';
import { MARKER_LAYERS, MARKER_SOURCE_ID } from './markerOverlay';
import { PIN_LAYERS, PIN_SOURCES } from './pins/pinStyle';
import { DIAGRAM_LAYERS, DIAGRAM_SOURCE_ID } from './standDiagram/diagramStyle';

function createStyle(mode: MapPageMode): StyleSpecification {
  const baseStyle = createBaseStyle({ keepsDetail: mode === 'picker' });
  return {
    ...baseStyle,
    sources: {
      ...baseStyle.sources,
      ...PIN_SOURCES,
      [DIAGRAM_SOURCE_ID]: EMPTY_SOURCE,
      [MARKER_SOURCE_ID]: EMPTY_SOURCE,
    },
    layers: [...baseStyle.layers, ...DIAGRAM_LAYERS, ...MARKER_LAYERS, ...PIN_LAYERS],
  };
}

/** Creates a map that is always north-up and flat. Returns null when the WebView has no WebGL. */
export function createMap(mode: MapPageMode): MapLibreMap | null {
  registerTileProtocol();
  // In the picker, a zoom keeps the point under the crosshair.
  const zoomOptions = mode === 'picker' ? ({ around: 'center' } as const) : true;
  try {
    const map = new MapLibreMap({
      container: 'map',
      style: createStyle(mode),
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      touchPitch: false,
      touchZoomRotate: zoomOptions,
      scrollZoom: zoomOptions,
      doubleClickZoom: mode === 'journal',
      renderWorldCopies: false,
      attributionControl: false,
      fadeDuration: 150,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    registerBaseImages(map);
    return map;
  } catch (error) {
    if (/WebGL/i.test(String(error))) return null;
    throw error;
  }
}
