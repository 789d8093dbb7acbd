import { createReadStream } from 'node:fs';
import { pipeline, type TransformCallback } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { OSMTransform } from 'osm-pbf-parser-node';

import { InputFileError } from '../inputFile';

type Tags = Record<string, string>;

export interface OsmMember {
  type: 'node' | 'way' | 'relation';
  ref: number;
}

export type OsmElement =
  | { type: 'node'; id: number; lon: number; lat: number; tags?: Tags }
  | { type: 'way'; id: number; refs: number[]; tags?: Tags }
  | { type: 'relation'; id: number; members: OsmMember[]; tags?: Tags }
  /** The file's header, whose `bbox` is in nanodegrees. */
  | { type?: undefined; bbox?: Record<'left' | 'bottom' | 'right' | 'top', number> | null };

const SIGNATURE = 'OSMHeader';
const SIGNATURE_SEARCH_BYTES = 32;

/** The parser throws inside its stream callbacks, which would terminate the process. */
class OsmParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(new Error(`a block cannot be decoded (${String(error)})`));
    }
  }

  override _flush(callback: TransformCallback): void {
    try {
      super._flush(callback);
    } catch {
      callback(new Error('the file ends in the middle of a block; download it again'));
    }
  }
}

/** Streams the elements of a PBF file, holding a few blocks in memory at a time. */
export async function* readOsmElements(path: string): AsyncGenerator<OsmElement> {
  try {
    const head = await buffer(createReadStream(path, { end: SIGNATURE_SEARCH_BYTES }));
    if (!head.includes(SIGNATURE)) {
      throw new Error('not an OpenStreetMap PBF file');
    }
    const parser = new OsmParser({ withTags: true }, { readableHighWaterMark: 1 });
    // A failure of either stream is thrown by the iteration below.
    const blocks: AsyncIterable<OsmElement[]> = pipeline(createReadStream(path), parser, () => {});
    for await (const block of blocks) {
      yield* block;
    }
  } catch (error) {
    throw new InputFileError(path, error);
  }
}
