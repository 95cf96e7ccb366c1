export const mapPalette = {
  land: '#2B3422',
  standGround: '#232A1C',
  ocean: '#152A33',
  water: '#1B3C4B',
  shoreline: '#3E7187',
  waterLabel: '#8DB9CC',
  urban: '#6A6547',
  county: '#6C7750',
  border: '#A9A27E',
  road: '#8E8A66',
  primaryRoad: '#B09C62',
  highway: '#C79A47',
  townLabel: '#F0E9DB',
  villageLabel: '#D9D2C0',
  regionLabel: '#BDB896',
  terrainLabel: '#C9AB82',
  labelHalo: '#161A13',
} as const;

/** Land cover tints that the tile generator writes into the relief tiles. */
export const reliefPalette = {
  forest: '#21301E',
  farmland: '#2E3823',
  grassland: '#3B3D27',
  desert: '#4A432D',
  ice: '#566059',
} as const;
