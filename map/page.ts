// The entry point of the map page.
import './configureZod';
import type { AppMessage } from '../src/domain/map/mapMessages';
import { postPageMessage, subscribeToAppMessages } from './appBridge';
import { jumpToTarget } from './camera';
import { createMap } from './createMap';
import { createMapController, type MapController } from './mapController';
import { applyPageTheme } from './pageTheme';

async function startMap({
  mode,
  target,
  options,
}: Extract<AppMessage, { type: 'createMap' }>): Promise<MapController | null> {
  const map = createMap(mode);
  if (!map) {
    postPageMessage({ type: 'webGlUnavailable' });
    return null;
  }
  map.on('webglcontextlost', () => postPageMessage({ type: 'webGlContextLost' }));
  jumpToTarget(map, target, options.insets);
  await map.once('style.load');
  return createMapController(map, mode, options);
}

let controllerPromise: Promise<MapController | null> | undefined;

// Messages that arrive while the style loads are handled afterwards, in order.
subscribeToAppMessages(async message => {
  if (message.type === 'createMap') controllerPromise ??= startMap(message);
  (await controllerPromise)?.handleMessage(message);
});

applyPageTheme().then(() => postPageMessage({ type: 'ready' }));
