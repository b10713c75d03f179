import path from 'node:path';
import { findMapboxAccessToken, writeProductionMapPage } from './writeMapPage';

const OUTPUT_FILE = path.join(__dirname, '../generated/map.html');

writeProductionMapPage(findMapboxAccessToken(), OUTPUT_FILE).then(
  () => console.log(`Wrote ${OUTPUT_FILE}`),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
