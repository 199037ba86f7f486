import { build } from 'esbuild';

/** Bundles a script that imports the app, so that a plain Node process can run it. */
export async function bundleNodeScript(entryPath: string, bundlePath: string) {
  await build({
    entryPoints: [entryPath],
    outfile: bundlePath,
    alias: { '@': './client' },
    bundle: true,
    platform: 'node',
    loader: { '.sql': 'text' },
    external: ['@signalapp/sqlcipher'],
  });
}
