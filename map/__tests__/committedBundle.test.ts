import { readFileSync } from 'node:fs';
import { bundleMapPage } from '../../scripts/map/bundleMapPage';

it('has a current bundle in assets/map (to update it, run `npm run generate:map-page`)', async () => {
  const outputFiles = await bundleMapPage();

  const stalePaths = outputFiles
    .filter(({ path, contents }) => !readFileSync(path).equals(contents))
    .map(file => file.path);

  expect(stalePaths).toEqual([]);
});
