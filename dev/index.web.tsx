// The entry of the browser preview.
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { createPreviewDependencies } from './browser/createPreviewDependencies';
import { loadPreviewFonts } from './browser/loadPreviewFonts';
import { PreviewPage } from './browser/PreviewPage';
import { parseScenario } from './scenario';

async function startPreview(): Promise<void> {
  document.documentElement.style.colorScheme = 'dark';
  const scenario = parseScenario(location.search);
  const [dependencies] = await Promise.all([createPreviewDependencies(scenario), loadPreviewFonts()]);
  performance.mark('app-start');
  registerRootComponent(() => (
    <PreviewPage scenario={scenario}>
      <App dependencies={dependencies} />
    </PreviewPage>
  ));
}

startPreview().catch((error: unknown) => {
  document.body.textContent = String(error);
  throw error;
});
