import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { createBoundsTarget } from '../src/domain/map/cameraTargets';
import type {
  AppMessage,
  MapDisplayOptions,
  MapPageMode,
  MapPin,
  PinIcon,
} from '../src/domain/map/mapMessages';
import { postPageMessage } from './appBridge';
import { easeToTarget, getMetersPerPixel, reportCameraMoves, revealPoint } from './camera';
import { toCoordinates } from './geoJson';
import { showMarkers } from './markerOverlay';
import { createPinOverlay } from './pins/pinOverlay';
import { subscribeToPresses } from './pressGestures';
import { updateScaleBar } from './scaleBar';
import { createStandDiagram } from './standDiagram/standDiagram';

export interface MapController {
  handleMessage(message: AppMessage): void;
}

/** Connects `map`, whose style has loaded, to the app. */
export function createMapController(
  map: MapLibreMap,
  mode: MapPageMode,
  initialOptions: MapDisplayOptions,
): MapController {
  const pinOverlay = createPinOverlay(map);
  const standDiagram = createStandDiagram(map);
  let options = initialOptions;
  let pins: MapPin[] = [];
  let icons: Record<string, PinIcon> = {};
  let visibleSpots: MapPin[] = [];

  function updateMeasurements(): void {
    updateScaleBar(getMetersPerPixel(map), options.units);
    standDiagram.updateDiagram(visibleSpots, options);
  }

  /** Replaces the source data, because a layer filter would leave hidden pins in the cluster counts. */
  function showVisiblePins(): void {
    const visiblePins = pins.filter(pin => !options.hiddenKinds.includes(pin.kind));
    visibleSpots = visiblePins.filter(pin => pin.kind === 'spot');
    pinOverlay.showPins(visiblePins, icons);
  }

  function applyOptions(newOptions: MapDisplayOptions): void {
    const previousOptions = options;
    const hasChanged = (name: keyof MapDisplayOptions): boolean =>
      JSON.stringify(newOptions[name]) !== JSON.stringify(previousOptions[name]);
    options = newOptions;
    if (hasChanged('hiddenKinds')) showVisiblePins();
    if (options.selection && (hasChanged('selection') || hasChanged('insets')))
      revealPoint(map, options.selection, options.insets);
    showMarkers(map, options);
    document.body.style.setProperty('--top-inset', `${options.insets.top}px`);
  }

  function handleMessage(message: AppMessage): void {
    switch (message.type) {
      case 'createMap':
      case 'setOptions':
        applyOptions(message.options);
        break;
      case 'setPins':
        ({ pins, icons } = message);
        showVisiblePins();
        break;
      case 'moveCamera':
        easeToTarget(map, message.target, options.insets);
        break;
      case 'changeZoom': {
        const center = message.center ?? toCoordinates(map.getCenter());
        easeToTarget(map, { center, zoom: map.getZoom() + message.zoomDelta }, options.insets);
      }
    }
    updateMeasurements();
  }

  async function handlePress({ point, lngLat, originalEvent }: MapMouseEvent): Promise<void> {
    const hit = await pinOverlay.findPinHit(point);
    if (!hit) postPageMessage({ type: 'mapPressed', point: toCoordinates(lngLat), zoom: map.getZoom() });
    else if (hit.isOverviewCluster)
      easeToTarget(map, createBoundsTarget(hit.pins), options.insets, originalEvent);
    else postPageMessage({ type: 'pinsPressed', pinIds: hit.pins.map(pin => pin.id), point: hit.point });
  }

  subscribeToPresses(map, {
    // In the picker a long press moves the camera, which would end the drag.
    waitsForRelease: mode === 'picker',
    onPress: handlePress,
    onLongPress: point => postPageMessage({ type: 'mapLongPressed', point }),
  });
  reportCameraMoves(map);
  map.on('move', updateMeasurements);
  map.on('render', () => map.getContainer().setAttribute('aria-busy', 'true'));
  map.on('idle', () => {
    map.getCanvas().setAttribute('aria-label', pinOverlay.describeVisiblePins());
    map.getContainer().setAttribute('aria-busy', 'false');
  });
  map.once('load', () => postPageMessage({ type: 'rendered' }));

  return { handleMessage };
}
