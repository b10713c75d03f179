import fc from 'fast-check';
import { isJpegWithoutLocation } from './jpegMetadata';

const GPS_IFD_TAG = 0x8825;
const ORIENTATION_TAG = 0x0112;

function createJpeg(...app1Payloads) {
  const segments = app1Payloads.flatMap((payload) => {
    const length = payload.length + 2;
    return [0xff, 0xe1, length >> 8, length & 0xff, ...payload];
  });
  return Uint8Array.from([0xff, 0xd8, ...segments, 0xff, 0xda, 0, 2]);
}

function createExif(tags, isLittleEndian) {
  const tiff = new DataView(new ArrayBuffer(10 + tags.length * 12));
  tiff.setUint16(0, isLittleEndian ? 0x4949 : 0x4d4d);
  tiff.setUint32(4, 8, isLittleEndian);
  tiff.setUint16(8, tags.length, isLittleEndian);
  tags.forEach((tag, index) => tiff.setUint16(10 + index * 12, tag, isLittleEndian));
  return [...Buffer.from('Exif\0\0'), ...new Uint8Array(tiff.buffer)];
}

test('a JPEG without metadata passes', () => {
  expect(isJpegWithoutLocation(createJpeg())).toBe(true);
});

test('an Exif segment without GPS tags passes', () => {
  expect(isJpegWithoutLocation(createJpeg(createExif([ORIENTATION_TAG], false)))).toBe(true);
});

test.each([true, false])('Exif GPS tags fail with isLittleEndian %s', (isLittleEndian) => {
  const jpeg = createJpeg(createExif([ORIENTATION_TAG, GPS_IFD_TAG], isLittleEndian));
  expect(isJpegWithoutLocation(jpeg)).toBe(false);
});

test('XMP GPS tags after a harmless Exif segment fail', () => {
  const xmp = Buffer.from('http://ns.adobe.com/xap/1.0/\0<rdf:Description exif:GPSLatitude="37,46N"/>');
  expect(isJpegWithoutLocation(createJpeg(createExif([], true), xmp))).toBe(false);
});

test('a truncated header fails', () => {
  expect(isJpegWithoutLocation(createJpeg(createExif([ORIENTATION_TAG], true)).slice(0, 20))).toBe(false);
});

test('arbitrary Exif bytes never throw', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => {
      const jpeg = createJpeg([...Buffer.from('Exif\0\0'), ...bytes]);
      expect(typeof isJpegWithoutLocation(jpeg)).toBe('boolean');
    }),
  );
});
