import { createBaseStyle } from '../baseStyle';

function listLayerIdsAt(zoom: number, keepsDetail: boolean): string[] {
  return createBaseStyle({ keepsDetail })
    .layers.filter(({ minzoom = 0, maxzoom = Infinity }) => minzoom <= zoom && zoom < maxzoom)
    .map(layer => layer.id);
}

describe('createBaseStyle', () => {
  it('draws only the ground from zoom 14.5 when keepsDetail is false', () => {
    expect(listLayerIdsAt(14.5, false)).toEqual(['ground']);
  });

  it('draws roads and water at zoom 22 when keepsDetail is true', () => {
    expect(listLayerIdsAt(22, true)).toEqual(
      expect.arrayContaining(['vector-road-secondary', 'vector-water-fill']),
    );
  });

  it('draws no overzoom layer while the vector source covers the world', () => {
    expect(listLayerIdsAt(5.9, true).filter(id => id.startsWith('overzoom'))).toEqual([]);
  });
});
