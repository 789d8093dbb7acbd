import type { WayProfile } from './wayProfile';

/** Node id of a point that the import inserts to follow the terrain. */
export const INSERTED_NODE_ID = 0;
/** Node id of a point that pedestrians cannot pass. */
export const BARRIER_NODE_ID = Number.MIN_SAFE_INTEGER;

export interface WayPoint {
  nodeId: number;
  lat: number;
  lon: number;
  elevationM: number;
}

/** Size of an encoded `WayPoint`: its four fields as little-endian doubles. */
export const POINT_BYTE_COUNT = 32;

export function encodeWayPoints(points: readonly WayPoint[]): Buffer {
  const bytes = Buffer.alloc(points.length * POINT_BYTE_COUNT);
  let offset = 0;
  for (const { nodeId, lat, lon, elevationM } of points) {
    for (const value of [nodeId, lat, lon, elevationM]) {
      offset = bytes.writeDoubleLE(value, offset);
    }
  }
  return bytes;
}

/** The walkable ways of all regions, with their points concatenated in typed arrays. */
export class WayTable {
  readonly nodeIds: Float64Array;
  readonly lats: Float64Array;
  readonly lons: Float64Array;
  readonly elevationsM: Float32Array;
  /** Way `i` has the points from `pointOffsets[i]` up to `pointOffsets[i + 1]`. */
  readonly pointOffsets = [0];
  readonly profiles: WayProfile[] = [];
  private pointCount = 0;

  constructor(pointCapacity: number) {
    this.nodeIds = new Float64Array(pointCapacity);
    this.lats = new Float64Array(pointCapacity);
    this.lons = new Float64Array(pointCapacity);
    this.elevationsM = new Float32Array(pointCapacity);
  }

  addWay(profile: WayProfile, encodedPoints: Buffer): void {
    for (let offset = 0; offset < encodedPoints.length; offset += POINT_BYTE_COUNT) {
      const point = this.pointCount++;
      this.nodeIds[point] = encodedPoints.readDoubleLE(offset);
      this.lats[point] = encodedPoints.readDoubleLE(offset + 8);
      this.lons[point] = encodedPoints.readDoubleLE(offset + 16);
      this.elevationsM[point] = encodedPoints.readDoubleLE(offset + 24);
    }
    this.pointOffsets.push(this.pointCount);
    this.profiles.push(profile);
  }
}
