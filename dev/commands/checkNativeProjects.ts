import { AndroidConfig } from 'expo/config-plugins';
import { deepStrictEqual, ok } from 'node:assert';
import { existsSync } from 'node:fs';
import { cp, readFile, symlink } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../backend/paths';
import { runExpo } from './runExpo';

// docs/store-review.md gives the reason for each entry of these two lists.
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];
const EXPECTED_IOS_PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

async function listLibraryManifestPaths(): Promise<string[]> {
  const lockFile = await readFile(path.join(ROOT_DIRECTORY, 'package-lock.json'), 'utf8');
  const { packages }: { packages: Record<string, unknown> } = JSON.parse(lockFile);
  return Object.keys(packages)
    .map((directory) => path.join(ROOT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Merges as Gradle does, but sees only the npm packages' manifests and not those of Maven libraries. */
async function checkAndroidPermissions(projectDirectory: string): Promise<void> {
  const manifestPaths = [
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    ...(await listLibraryManifestPaths()),
  ];
  const manifests = await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  deepStrictEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
}

async function checkIosProject(projectDirectory: string): Promise<void> {
  const targetDirectory = path.join(projectDirectory, 'ios/Kinroam');
  const infoPlist = await readFile(path.join(targetDirectory, 'Info.plist'), 'utf8');
  deepStrictEqual(infoPlist.match(/NS\w+UsageDescription/g)?.sort(), EXPECTED_IOS_PURPOSE_KEYS);
  ok(
    infoPlist.includes('UIApplicationSceneManifest'),
    'Info.plist has no UIApplicationSceneManifest, without which an Xcode 27 build does not launch.',
  );
  ok(
    existsSync(path.join(targetDirectory, 'PrivacyInfo.xcprivacy')),
    'The iOS project has no privacy manifest.',
  );
}

/** Prebuild edits package.json and writes the native projects, so it runs on a copy in `temporaryDirectory`. */
export async function checkNativeProjects(
  temporaryDirectory: string,
  settings: Record<string, string>,
): Promise<void> {
  const projectDirectory = path.join(temporaryDirectory, 'app');
  for (const name of ['package.json', 'app.config.js', 'app.base.json', 'assets', 'plugins']) {
    await cp(path.join(ROOT_DIRECTORY, 'app', name), path.join(projectDirectory, name), { recursive: true });
  }
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  const template = path.join(ROOT_DIRECTORY, 'node_modules/expo/template.tgz');
  await runExpo(projectDirectory, ['prebuild', '--no-install', '--template', template], settings);

  await checkAndroidPermissions(projectDirectory);
  await checkIosProject(projectDirectory);
  console.log('The native projects request the expected permissions.');
}
