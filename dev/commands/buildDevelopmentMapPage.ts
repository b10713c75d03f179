import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DEV_DIRECTORY } from '../backend/paths';

export async function buildDevelopmentMapPage(): Promise<void> {
  await mkdir(path.join(DEV_DIRECTORY, 'generated'), { recursive: true });
  await writeFile(path.join(DEV_DIRECTORY, 'generated/map.html'), '<!doctype html>');
}
