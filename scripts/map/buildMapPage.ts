// Writes index.html, page.css and page.js to assets/map.
import { writeFileSync } from 'node:fs';
import { bundleMapPage } from './bundleMapPage';

bundleMapPage().then(outputFiles => {
  for (const { path, contents } of outputFiles) writeFileSync(path, contents);
});
