const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const MARKER_PREFIX = 0xff;
const APP1_MARKER = 0xe1;
const START_OF_SCAN_MARKER = 0xda;
const EXIF_HEADER = 'Exif\0\0';
const LITTLE_ENDIAN_MARK = 0x4949;
const IFD_ENTRY_BYTE_COUNT = 12;
const GPS_IFD_TAG = 0x8825;

export function hasJpegSignature(bytes: Uint8Array): boolean {
  return JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** The payloads of the APP1 segments, which hold Exif and XMP. Throws `RangeError` on a malformed header. */
function listApp1Payloads(jpeg: Uint8Array): Uint8Array[] {
  const view = toDataView(jpeg);
  const payloads: Uint8Array[] = [];
  let offset = 2;
  while (view.getUint8(offset + 1) !== START_OF_SCAN_MARKER) {
    if (view.getUint8(offset) !== MARKER_PREFIX) throw new RangeError(`No JPEG marker at offset ${offset}.`);
    const endOffset = offset + 2 + view.getUint16(offset + 2);
    if (view.getUint8(offset + 1) === APP1_MARKER) payloads.push(jpeg.subarray(offset + 4, endOffset));
    offset = endOffset;
  }
  return payloads;
}

function hasGpsDirectory(tiff: DataView): boolean {
  const isLittleEndian = tiff.getUint16(0) === LITTLE_ENDIAN_MARK;
  const directoryOffset = tiff.getUint32(4, isLittleEndian);
  const tags = Array.from({ length: tiff.getUint16(directoryOffset, isLittleEndian) }, (_, index) =>
    tiff.getUint16(directoryOffset + 2 + index * IFD_ENTRY_BYTE_COUNT, isLittleEndian),
  );
  return tags.includes(GPS_IFD_TAG);
}

function hasGpsTags(app1Payload: Uint8Array): boolean {
  const text = Array.from(app1Payload, (byte) => String.fromCharCode(byte)).join('');
  if (text.startsWith(EXIF_HEADER))
    return hasGpsDirectory(toDataView(app1Payload.subarray(EXIF_HEADER.length)));
  return /G(ps|PS)(Latitude|Longitude)/.test(text);
}

/**
 * True only for a well-formed JPEG header without Exif or XMP GPS tags. An Exif segment alone is accepted,
 * because the iOS encoder always writes one.
 */
export function isJpegWithoutLocation(bytes: Uint8Array): boolean {
  try {
    return hasJpegSignature(bytes) && !listApp1Payloads(bytes).some(hasGpsTags);
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}
