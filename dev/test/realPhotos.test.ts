import { isJpegWithoutLocation } from '@kinroam/domain/photos';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { redactImage } from '../../functions/src/photos/redactImage';
import { listMetadataKinds, measureDetail } from '../../functions/test/testImages';
import { findPlaceDataDirectory } from '../backend/paths';

const TOP_LEFT = { x: 0, y: 0, w: 0.3, h: 0.3 };

const dataDirectory = findPlaceDataDirectory();
if (dataDirectory === null)
  console.warn('Skipping the tests on real photos: PLACE_DATA_DIRECTORY is not set.');
const describeWithData = dataDirectory === null ? describe.skip : describe;

function readPhoto(relativePath) {
  return readFileSync(path.join(dataDirectory, 'photos', relativePath));
}

async function getMeanDifference(firstJpeg, secondJpeg) {
  const [first, second] = await Promise.all(
    [firstJpeg, secondJpeg].map((jpeg) => sharp(jpeg).resize(60, 40).greyscale().raw().toBuffer()),
  );
  return first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length;
}

describeWithData('real photos', () => {
  test.each([2, 3, 4, 5, 6, 7, 8])(
    'EXIF orientation %i publishes the same picture as orientation 1',
    async (orientation) => {
      const expected = await redactImage(readPhoto('exif-orientation/Landscape_1.jpg'), [TOP_LEFT]);

      const { full } = await redactImage(readPhoto(`exif-orientation/Landscape_${orientation}.jpg`), [
        TOP_LEFT,
      ]);

      expect(await getMeanDifference(full, expected.full)).toBeLessThan(4);
      expect(await measureDetail(full, TOP_LEFT)).toBeLessThan(0.5);
    },
  );

  test.each(['playground-tic-tac-toe.jpg', 'phone-harbour.jpg'])(
    'the GPS tags of %s are found and removed',
    async (name) => {
      const jpeg = readPhoto(`exif-gps/${name}`);

      const { full } = await redactImage(jpeg, []);

      expect([jpeg, full].map(isJpegWithoutLocation)).toEqual([false, true]);
      expect(await listMetadataKinds(full)).toEqual([]);
    },
  );
});
