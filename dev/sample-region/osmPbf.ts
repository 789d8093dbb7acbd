import { deflateSync } from 'node:zlib';

import Pbf from 'pbf';

import type { Bbox, LatLon } from '@core/models/geo';

// Field numbers are those of fileformat.proto and osmformat.proto:
// https://wiki.openstreetmap.org/wiki/PBF_Format

export type Tags = Record<string, string>;

export interface OsmElements {
  nodes: (LatLon & { id: number; tags: Tags })[];
  ways: { id: number; nodeIds: number[]; tags: Tags }[];
  /** Every member is a way. */
  relations: { id: number; members: { wayId: number; role: string }[]; tags: Tags }[];
}

const WAY_MEMBER_TYPE = 1;
const COORDINATE_UNITS_PER_DEGREE = 1e7;
const NANODEGREES_PER_DEGREE = 1e9;

function encodeMessage(writeFields: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeBlob(type: 'OSMHeader' | 'OSMData', block: Uint8Array): Buffer {
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(2, block.length);
    pbf.writeBytesField(3, deflateSync(block));
  });
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeHeaderBlock([west, south, east, north]: Bbox): Uint8Array {
  const bbox = encodeMessage((pbf) =>
    [west, east, north, south].forEach((degrees, index) =>
      pbf.writeSVarintField(index + 1, Math.round(degrees * NANODEGREES_PER_DEGREE)),
    ),
  );
  return encodeMessage((pbf) => {
    pbf.writeBytesField(1, bbox);
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });
}

function encodeDataBlock({ nodes, ways, relations }: OsmElements): Uint8Array {
  const strings = [''];
  const getStringIndex = (text: string): number =>
    strings.includes(text) ? strings.indexOf(text) : strings.push(text) - 1;
  const encodeCoordinates = (key: keyof LatLon): number[] =>
    encodeDeltas(nodes.map((node) => Math.round(node[key] * COORDINATE_UNITS_PER_DEGREE)));

  function writeIdAndTags(pbf: Pbf, id: number, tags: Tags): void {
    pbf.writeVarintField(1, id);
    pbf.writePackedVarint(2, Object.keys(tags).map(getStringIndex));
    pbf.writePackedVarint(3, Object.values(tags).map(getStringIndex));
  }

  const denseNodes = encodeMessage((pbf) => {
    pbf.writePackedSVarint(1, encodeDeltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, encodeCoordinates('lat'));
    pbf.writePackedSVarint(9, encodeCoordinates('lon'));
    const tagIndices = nodes.map(({ tags }) => [
      ...Object.entries(tags).flat().map(getStringIndex),
      0,
    ]);
    pbf.writePackedVarint(10, tagIndices.flat());
  });
  const wayMessages = ways.map(({ id, nodeIds, tags }) =>
    encodeMessage((pbf) => {
      writeIdAndTags(pbf, id, tags);
      pbf.writePackedSVarint(8, encodeDeltas(nodeIds));
    }),
  );
  const relationMessages = relations.map(({ id, members, tags }) =>
    encodeMessage((pbf) => {
      writeIdAndTags(pbf, id, tags);
      pbf.writePackedVarint(
        8,
        members.map(({ role }) => getStringIndex(role)),
      );
      pbf.writePackedSVarint(9, encodeDeltas(members.map(({ wayId }) => wayId)));
      pbf.writePackedVarint(
        10,
        members.map(() => WAY_MEMBER_TYPE),
      );
    }),
  );

  const groups = [
    encodeMessage((pbf) => pbf.writeBytesField(2, denseNodes)),
    encodeMessage((pbf) => wayMessages.forEach((way) => pbf.writeBytesField(3, way))),
    encodeMessage((pbf) => relationMessages.forEach((item) => pbf.writeBytesField(4, item))),
  ];
  const stringTable = encodeMessage((pbf) =>
    strings.forEach((text) => pbf.writeStringField(1, text)),
  );
  return encodeMessage((pbf) => {
    pbf.writeBytesField(1, stringTable);
    for (const group of groups) pbf.writeBytesField(2, group);
  });
}

/** Encodes a small extract, with all elements in one block. */
export function encodeOsmPbf(elements: OsmElements, bbox: Bbox): Buffer {
  return Buffer.concat([
    encodeBlob('OSMHeader', encodeHeaderBlock(bbox)),
    encodeBlob('OSMData', encodeDataBlock(elements)),
  ]);
}
