import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type { TransformCallback } from 'node:stream';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import { inflateSync } from 'node:zlib';
import { CommandError } from '../../support/operatorCommand';

export type OsmTags = Partial<Record<string, string>>;

interface OsmMember {
  type: string;
  ref: number;
}

export type OsmElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: OsmMember[] }
);

const FORMAT_ERROR_MESSAGE = 'it is truncated or not an OpenStreetMap PBF file';

/** The library throws on malformed input instead of calling back, which would end the process. */
class OsmBlockStream extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (cause) {
      callback(new CommandError(FORMAT_ERROR_MESSAGE, { cause }));
    }
  }

  override _flush(callback: TransformCallback): void {
    try {
      super._flush(callback);
    } catch (cause) {
      callback(new CommandError(FORMAT_ERROR_MESSAGE, { cause }));
    }
  }
}

/** Streams the data blocks of a file, still compressed, so that a pass decodes only those it needs. */
export async function forEachOsmBlock(
  filePath: string,
  handleBlock: (block: Buffer, blockIndex: number) => void,
): Promise<void> {
  let blockIndex = 0;
  await pipeline(createReadStream(filePath), new OsmBlockStream({ writeRaw: true }), async (blocks) => {
    // The header block is the only one that is not a buffer.
    for await (const block of blocks) if (Buffer.isBuffer(block)) handleBlock(block, blockIndex++);
  });
}

export function decodeOsmBlock(block: Buffer): OsmElement[] {
  return parse(inflateSync(block), { withTags: true }) as OsmElement[];
}
