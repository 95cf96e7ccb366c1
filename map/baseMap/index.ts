export { registerBaseImages } from './baseImages';
export { createBaseStyle } from './baseStyle';
export { registerTileProtocol } from './tileProtocol';
