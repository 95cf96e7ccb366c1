import type { Feature } from 'geojson';
import { Point, type Map as MapLibreMap, type MapGeoJSONFeature } from 'maplibre-gl';
import type { MapPin, PinIcon, PinKind } from '../../src/domain/map/mapMessages';
import { palette } from '../../src/theme/palette';
import type { Coordinates } from '../../src/types/entities';
import { createPillImage, registerImageFactories } from '../canvasImages';
import {
  createPointFeature,
  getFeatureCoordinates,
  getGeoJsonSource,
  setSourceFeatures,
  toPosition,
} from '../geoJson';
import { groupPinsAtSpots, type SpotGroup } from './groupPinsAtSpots';
import { createClusterImage, createPinImage, createTravelArrowImage } from './pinImages';
import { DETAIL_MIN_ZOOM, PIN_ICON_LAYER_IDS } from './pinStyle';

interface PinHit {
  /** Every pin that the pressed symbol stands for. */
  pins: MapPin[];
  point: Coordinates;
  /** True for a cluster that separates at a higher zoom. */
  isOverviewCluster: boolean;
}

interface PinOverlay {
  showPins(pins: MapPin[], icons: Record<string, PinIcon>): void;
  findPinHit(screenPoint: Point): Promise<PinHit | null>;
  /** Returns the text alternative of the pins in view. */
  describeVisiblePins(): string;
}

/** Extends a 32 px pin to a 48 px target. */
const HIT_SLOP_PIXELS = 11;
/** Symbols this close together cover each other, so a press selects them all. */
const OVERLAP_PIXELS = 20;

function createPinFeature(pin: MapPin, coveredCount = 0): Feature {
  const { lat, lon, ...properties } = pin;
  return createPointFeature(
    pin,
    pin.kind === 'spot' ? { ...properties, spotName: pin.label, coveredCount } : properties,
  );
}

function describeFeature({ properties }: MapGeoJSONFeature): string {
  return properties.cluster ? `${properties.point_count} pins` : properties.label;
}

export function createPinOverlay(map: MapLibreMap): PinOverlay {
  let pinsById = new Map<string, MapPin>();
  let iconsByName: Record<string, PinIcon> = {};
  let spotGroups: SpotGroup[] = [];
  let areDetailSourcesCurrent = true;

  registerImageFactories(map, {
    pin: ([kind, iconName = '']) => createPinImage(kind as PinKind, iconsByName[iconName]),
    cluster: ([countLabel = '', ...kindCounts]) => createClusterImage(countLabel, kindCounts.map(Number)),
    countBadge: ([text = '']) => createPillImage(text, palette.onPrimary, palette.onSurface),
    travelArrow: createTravelArrowImage,
  });

  map.on('zoom', updateDetailSources);

  /** Clustering dominates the time to show many pins, so these sources wait until the zoom is near theirs. */
  function updateDetailSources(): void {
    if (areDetailSourcesCurrent || map.getZoom() < DETAIL_MIN_ZOOM - 1) return;
    areDetailSourcesCurrent = true;
    const groups = groupPinsAtSpots([...pinsById.values()]);
    spotGroups = groups.spotGroups;
    const recordFeatures = groups.separatePins.map(pin => createPinFeature(pin));
    const spotFeatures = spotGroups.map(({ spot, coveredPins }) =>
      createPinFeature(spot, coveredPins.length),
    );
    setSourceFeatures(map, 'recordPins', recordFeatures);
    setSourceFeatures(map, 'spotPins', spotFeatures);
  }

  function showPins(pins: MapPin[], icons: Record<string, PinIcon>): void {
    pinsById = new Map(pins.map(pin => [pin.id, pin]));
    iconsByName = icons;
    const features = pins.map(pin => createPinFeature(pin));
    setSourceFeatures(map, 'overviewPins', features);
    areDetailSourcesCurrent = false;
    updateDetailSources();
  }

  async function listFeaturePins(feature: MapGeoJSONFeature): Promise<MapPin[]> {
    const { source, properties } = feature;
    if (source === 'spotPins') {
      return spotGroups
        .filter(({ spot }) => spot.id === properties.id)
        .flatMap(({ spot, coveredPins }) => [spot, ...coveredPins]);
    }
    const leaves = properties.cluster
      ? await getGeoJsonSource(map, source).getClusterLeaves(properties.cluster_id, properties.point_count, 0)
      : [feature];
    return leaves.flatMap(leaf => pinsById.get(leaf.properties?.id) ?? []);
  }

  function projectFeature(feature: Feature): Point {
    return map.project(toPosition(getFeatureCoordinates(feature)));
  }

  /** Returns the symbols within reach of a press, nearest first. */
  function listFeaturesNear(screenPoint: Point): MapGeoJSONFeature[] {
    const slop = new Point(HIT_SLOP_PIXELS, HIT_SLOP_PIXELS);
    return map
      .queryRenderedFeatures([screenPoint.sub(slop), screenPoint.add(slop)], { layers: PIN_ICON_LAYER_IDS })
      .sort(
        (first, second) => projectFeature(first).dist(screenPoint) - projectFeature(second).dist(screenPoint),
      );
  }

  async function findPinHit(screenPoint: Point): Promise<PinHit | null> {
    const features = listFeaturesNear(screenPoint);
    const [nearestFeature] = features;
    if (!nearestFeature) return null;
    const overlappingFeatures = features.filter(
      feature => projectFeature(feature).dist(projectFeature(nearestFeature)) <= OVERLAP_PIXELS,
    );
    // The geometry of a rendered feature is rounded to its tile's grid.
    const { lat, lon } = pinsById.get(nearestFeature.properties.id) ?? getFeatureCoordinates(nearestFeature);
    return {
      pins: (await Promise.all(overlappingFeatures.map(listFeaturePins))).flat(),
      point: { lat, lon },
      isOverviewCluster:
        nearestFeature.source === 'overviewPins' && Boolean(nearestFeature.properties.cluster),
    };
  }

  function describeVisiblePins(): string {
    const descriptions = map
      .queryRenderedFeatures({ layers: PIN_ICON_LAYER_IDS })
      .map(describeFeature)
      .sort();
    return descriptions.length > 0 ? `Map showing ${descriptions.join('; ')}` : 'Map with no pins in view';
  }

  return { showPins, findPinHit, describeVisiblePins };
}
