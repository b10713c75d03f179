import { isJpegWithoutLocation, MAX_PHOTO_BYTE_COUNT } from '@kinroam/domain/photos';
import fc from 'fast-check';
import { createCipheriv } from 'node:crypto';
import sharp from 'sharp';
import {
  drawChequerboard,
  drawImage,
  GPS_EXIF,
  listMetadataKinds,
  measureDetail,
} from '../../test/testImages';
import { redactImage, validateJpeg } from './redactImage';

const TOP_LEFT = { x: 0, y: 0, w: 0.3, h: 0.3 };
const OTHER_CORNERS = [
  { x: 0.7, y: 0, w: 0.3, h: 0.3 },
  { x: 0, y: 0.7, w: 0.3, h: 0.3 },
  { x: 0.7, y: 0.7, w: 0.3, h: 0.3 },
];

/** Two JPEGs with the same background, whose contents inside `boxes` are as different as possible. */
function createImagePair(width, height, boxes) {
  const isCovered = (x, y) =>
    boxes.some(
      (box) =>
        x >= box.x * width &&
        x < (box.x + box.w) * width &&
        y >= box.y * height &&
        y < (box.y + box.h) * height,
    );
  const contents = [() => [255, 0, 0], (x) => [0, (x % 2) * 255, 255]];
  return Promise.all(
    contents.map((getContent) =>
      drawImage(width, height, (x, y) => (isCovered(x, y) ? getContent(x) : [x % 256, y % 256, 90]))
        .jpeg()
        .toBuffer(),
    ),
  );
}

async function expectIdenticalResults(width, height, boxes) {
  const jpegs = await createImagePair(width, height, boxes);
  const [first, second] = await Promise.all(jpegs.map((jpeg) => redactImage(jpeg, boxes)));

  expect(jpegs[0].equals(jpegs[1])).toBe(false);
  expect(first.full.equals(second.full)).toBe(true);
  expect(first.thumbnail.equals(second.thumbnail)).toBe(true);
}

test('two photos that differ only inside their boxes publish as identical images', async () => {
  const position = fc.integer({ min: 0, max: 95 }).map((percent) => percent / 100);
  const size = fc.integer({ min: 3, max: 50 }).map((percent) => percent / 100);
  const boxes = fc.array(fc.record({ x: position, y: position, w: size, h: size }), {
    minLength: 1,
    maxLength: 3,
  });

  await fc.assert(
    fc.asyncProperty(boxes, (value) => expectIdenticalResults(330, 250, value)),
    { numRuns: 15 },
  );
});

test.each([1_650, 6_500])(
  'covered pixels leave no trace when a %i-pixel photo is scaled down',
  async (width) => {
    await expectIdenticalResults(width, Math.round(width / 8), [{ x: 0.413, y: 0.4, w: 0.1, h: 0.2 }]);
  },
);

test('a box over the whole photo leaves a plain image', async () => {
  const wholeImage = { x: 0, y: 0, w: 1, h: 1 };

  const { full } = await redactImage(await drawChequerboard(200, 200).jpeg().toBuffer(), [wholeImage]);

  expect(await measureDetail(full, wholeImage)).toBe(0);
});

test('a mask takes the colour around it', async () => {
  const jpeg = await drawImage(300, 300, () => [30, 160, 60])
    .jpeg()
    .toBuffer();

  const { full } = await redactImage(jpeg, [{ x: 0.4, y: 0.4, w: 0.2, h: 0.2 }]);

  const centre = await sharp(full).extract({ left: 150, top: 150, width: 1, height: 1 }).raw().toBuffer();
  [30, 160, 60].forEach((expected, channel) => expect(centre[channel]).toBeCloseTo(expected, -1));
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'EXIF orientation %i with GPS tags is published upright, masked at top left and without metadata',
  async (orientation) => {
    const jpeg = await drawChequerboard(600, 400)
      .withMetadata({ orientation })
      .withExifMerge(GPS_EXIF)
      .jpeg()
      .toBuffer();
    expect(isJpegWithoutLocation(jpeg)).toBe(false);

    const { full, thumbnail } = await redactImage(jpeg, [TOP_LEFT]);

    expect((await sharp(full).metadata()).width).toBe(orientation < 5 ? 600 : 400);
    for (const result of [full, thumbnail]) {
      expect(await listMetadataKinds(result)).toEqual([]);
      expect(await measureDetail(result, TOP_LEFT)).toBeLessThan(1);
      for (const corner of OTHER_CORNERS) expect(await measureDetail(result, corner)).toBeGreaterThan(15);
    }
  },
);

test.each(['b-w', 'cmyk'])('a %s JPEG is masked in the right area', async (colourspace) => {
  const jpeg = await drawChequerboard(400, 400).toColourspace(colourspace).jpeg().toBuffer();

  const { full } = await redactImage(jpeg, [TOP_LEFT]);

  expect(await measureDetail(full, TOP_LEFT)).toBeLessThan(1);
  expect(await measureDetail(full, OTHER_CORNERS[2])).toBeGreaterThan(15);
});

test('an image that compresses badly still fits in a document', async () => {
  const cipher = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
  const noise = cipher.update(Buffer.alloc(1_600 * 1_600 * 3));
  const raw = { width: 1_600, height: 1_600, channels: 3 } as const;
  const jpeg = await sharp(noise, { raw }).jpeg({ quality: 40 }).toBuffer();

  const { full } = await redactImage(jpeg, []);

  expect(full.length).toBeLessThanOrEqual(MAX_PHOTO_BYTE_COUNT);
});

test.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['text', async () => Buffer.from('not an image')],
  ['a PNG', () => drawChequerboard(16, 16).png().toBuffer()],
  ['a JPEG signature without an image', async () => Buffer.from([0xff, 0xd8, 0xff, 0, 0, 0])],
])('%s is refused as unreadable', async (_name, createBytes) => {
  await expect(validateJpeg(await createBytes())).rejects.toMatchObject({ reason: 'photo_unreadable' });
});

test('a file past the byte limit is refused', async () => {
  await expect(validateJpeg(Buffer.alloc(MAX_PHOTO_BYTE_COUNT + 1))).rejects.toMatchObject({
    reason: 'photo_too_large',
  });
});

test('a small file that declares too many pixels is refused', async () => {
  const jpeg = await drawChequerboard(16, 16).jpeg().toBuffer();
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(30_000, frameOffset + 5);
  jpeg.writeUInt16BE(30_000, frameOffset + 7);

  await expect(validateJpeg(jpeg)).rejects.toMatchObject({ reason: 'photo_too_large' });
});
