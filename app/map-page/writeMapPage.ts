import { build } from 'esbuild';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseEnv } from 'node:util';

const ENV_FILE = path.join(__dirname, '../.env');

interface MapPageOptions {
  entryFile: string;
  /** The npm package whose script and stylesheet are inlined. */
  libraryName: string;
  /** Global identifiers of the entry's script, and the strings that replace them. */
  constants: Record<string, string>;
  outputFile: string;
}

async function bundleScript({ entryFile, constants }: MapPageOptions): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryFile],
    bundle: true,
    minify: true,
    write: false,
    target: 'es2020',
    define: Object.fromEntries(Object.entries(constants).map(([name, text]) => [name, JSON.stringify(text)])),
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** Writes one HTML file that holds the library, the page script and their styles. */
export async function writeMapPage(options: MapPageOptions): Promise<void> {
  const [libraryScript, libraryStyles, pageStyles, pageScript] = await Promise.all([
    readFile(require.resolve(`${options.libraryName}/dist/mapbox-gl.js`), 'utf8'),
    readFile(require.resolve(`${options.libraryName}/dist/mapbox-gl.css`), 'utf8'),
    readFile(path.join(__dirname, 'page.css'), 'utf8'),
    bundleScript(options),
  ]);
  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover">
<style>${libraryStyles}\n${pageStyles}</style>
</head>
<body>
<div id="map"></div>
<div id="header-scrim"></div>
<script>${libraryScript}</script>
<script>${pageScript}</script>
</body>
</html>
`;
  await mkdir(path.dirname(options.outputFile), { recursive: true });
  await writeFile(options.outputFile, html);
}

/** MAPBOX_ACCESS_TOKEN from the environment or app/.env, or null when it is unset or empty. */
export function findMapboxAccessToken(): string | null {
  const fileValues = existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, 'utf8')) : {};
  const settings: NodeJS.Dict<string> = { ...fileValues, ...process.env };
  return settings.MAPBOX_ACCESS_TOKEN || null;
}

export async function writeProductionMapPage(accessToken: string | null, outputFile: string): Promise<void> {
  if (accessToken === null) {
    throw new Error('MAPBOX_ACCESS_TOKEN is not set. Copy app/.env.example to app/.env and fill it in.');
  }
  if (!accessToken.startsWith('pk.')) {
    throw new Error('MAPBOX_ACCESS_TOKEN must be a public token (pk.), because it ships inside the app.');
  }
  await writeMapPage({
    entryFile: path.join(__dirname, 'main.ts'),
    libraryName: 'mapbox-gl',
    constants: { MAPBOX_ACCESS_TOKEN: accessToken },
    outputFile,
  });
}
