export * from './dimensions';
export * from './mapPalette';
export * from './palette';
export * from './typeScale';
