import type { BuildOptions } from 'esbuild';
import path from 'node:path';
import { dependencies } from './package.json';

/** Bundles `entryPath` with the domain package, which a deploy cannot install. Listed dependencies stay external. */
export function getBundleOptions(entryPath: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    sourcemap: true,
    external: Object.keys(dependencies),
  };
}
