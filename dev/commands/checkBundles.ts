import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { registerCleanup, runCommand, runProgram } from '../backend/commandLifecycle';
import { ROOT_DIRECTORY } from '../backend/paths';
import { PROJECT_ID } from '../emulatorSettings';
import { checkNativeProjects } from './checkNativeProjects';
import { EXPORT_ARGUMENTS, runExpo } from './runExpo';

const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');
const MAX_HERMES_BUNDLE_BYTES = 8_500_000;
const DEV_SOURCE_PATTERN = /(^|\/)dev\//;

/** The bundles are only inspected, so these settings need not name a real project. */
const PLACEHOLDER_SETTINGS = {
  FIREBASE_API_KEY: 'placeholder',
  FIREBASE_PROJECT_ID: PROJECT_ID,
  FUNCTIONS_BASE_URL: 'https://functions.invalid',
  MAPBOX_ACCESS_TOKEN: 'pk.placeholder',
  MAIL_FROM: 'hello@kinroam.invalid',
  CONTACT_EMAIL: 'help@kinroam.invalid',
  OPERATOR_NAME: 'Placeholder',
};

async function checkSourceMap(sourceMapPath: string): Promise<void> {
  const { sources }: { sources: string[] } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  const devSources = sources.filter((source) =>
    DEV_SOURCE_PATTERN.test(source.replace(/node_modules\/.*/, '')),
  );
  if (devSources.length > 0) throw new Error(`${sourceMapPath} lists dev files: ${devSources.join(', ')}`);
}

async function checkFunctionsBundle(): Promise<void> {
  await runProgram('npm', ['run', 'bundle', '--workspace', 'functions']);
  const bundlePath = path.join(ROOT_DIRECTORY, 'functions/lib/index.js');
  await checkSourceMap(`${bundlePath}.map`);
  await runProgram(process.execPath, [bundlePath], {
    env: {
      ...process.env,
      ...PLACEHOLDER_SETTINGS,
      GCLOUD_PROJECT: PROJECT_ID,
      METADATA_SERVER_DETECTION: 'none',
    },
  });
  console.log('The functions bundle loads and lists no dev file.');
}

async function checkAppBundles(outputDirectory: string): Promise<void> {
  const env = { ...process.env, ...PLACEHOLDER_SETTINGS };
  // A page with the placeholder token must not reach a later release build.
  registerCleanup(() => rm(path.join(APP_DIRECTORY, 'generated'), { recursive: true, force: true }));
  await runProgram('npm', ['run', 'build:map-page', '--workspace', 'app'], { env });
  await runExpo(
    APP_DIRECTORY,
    [...EXPORT_ARGUMENTS, '--source-maps', '--output-dir', outputDirectory],
    PLACEHOLDER_SETTINGS,
  );

  for (const platform of ['ios', 'android']) {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const bundleName = (await readdir(directory)).find((name) => name.endsWith('.hbc'));
    if (bundleName === undefined) throw new Error(`${directory} has no Hermes bundle.`);
    await checkSourceMap(path.join(directory, `${bundleName}.map`));

    const { size } = await stat(path.join(directory, bundleName));
    console.log(`The ${platform} Hermes bundle has ${size} bytes and lists no dev file.`);
    if (size > MAX_HERMES_BUNDLE_BYTES) throw new Error(`The limit is ${MAX_HERMES_BUNDLE_BYTES} bytes.`);
  }
}

runCommand(async () => {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'kinroam-bundles-'));
  registerCleanup(() => rm(temporaryDirectory, { recursive: true, force: true }));

  await checkFunctionsBundle();
  await checkAppBundles(path.join(APP_DIRECTORY, 'dist'));
  await checkNativeProjects(temporaryDirectory, PLACEHOLDER_SETTINGS);
});
