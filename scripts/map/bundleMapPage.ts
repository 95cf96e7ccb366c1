import { build, type OutputFile } from 'esbuild';

/** Bundles map/ in memory. Each result has the path under assets/map to which it belongs. */
export async function bundleMapPage(): Promise<OutputFile[]> {
  const { outputFiles } = await build({
    entryPoints: ['map/index.html', 'map/page.css', 'map/page.ts'],
    outdir: 'assets/map',
    write: false,
    bundle: true,
    // A page at a file:// URL cannot load ES modules.
    format: 'iife',
    target: 'es2022',
    loader: { '.html': 'copy', '.ttf': 'base64' },
    // Identifiers keep their names, so that a small change in the source is a small change in the committed bundle.
    minifyWhitespace: true,
    minifySyntax: true,
  });
  return outputFiles;
}
