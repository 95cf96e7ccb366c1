import type { PackLoader } from './packCache';
import { PACK_CALLBACK_NAME, type TilePack } from './packFormat';

declare global {
  interface Window {
    [PACK_CALLBACK_NAME]: (packName: string, pack: TilePack) => void;
  }
}

/** Loads packs as classic scripts, because a page on file:// cannot use fetch, XHR or module imports. */
export function createPackScriptLoader(): PackLoader {
  const registeredPacks = new Map<string, TilePack>();
  window[PACK_CALLBACK_NAME] = (packName, pack) => registeredPacks.set(packName, pack);

  return packName =>
    new Promise((resolve, reject) => {
      const script = document.createElement('script');

      function settleLoad(): void {
        const pack = registeredPacks.get(packName);
        registeredPacks.delete(packName);
        script.remove();
        if (pack) resolve(pack);
        else reject(new Error(`script ${script.src} did not register pack ${packName}`));
      }

      script.src = `tiles/${packName}.js`;
      script.onload = settleLoad;
      script.onerror = settleLoad;
      document.head.append(script);
    });
}
