import type { Track } from '../library/buildRoute';
import { normalizeName, truncateText } from '../library/routeName';
import type { LatLon } from '../models/geo';
import { GpxError, MAX_POINT_COUNT } from './gpxError';
import { parseCoordinate, parseElevation, parseTime } from './gpxValues';
import { TrackBuilder } from './trackBuilder';
import type { XmlStructure } from './xml/fragmentBuilder';
import { visitElements, type XmlAttributes, type XmlVisitor } from './xml/visitElements';

const MAX_QUOTED_VALUE_LENGTH = 24;

const GPX_STRUCTURE: XmlStructure = {
  rootName: 'gpx',
  childNames: new Map([
    // GPX 1.0 has the document's name here, and GPX 1.1 has it in `metadata`.
    ['gpx', ['name', 'metadata', 'wpt', 'rte', 'trk']],
    ['metadata', ['name']],
    ['wpt', ['ele', 'time', 'name']],
    // Some exporters omit `trkseg`.
    ['trk', ['name', 'trkseg', 'trkpt']],
    ['trkseg', ['trkpt']],
    ['trkpt', ['ele', 'time']],
    ['rte', ['name', 'rtept']],
    ['rtept', ['ele', 'time', 'extensions']],
    // Garmin stores the path between two route points here.
    ['extensions', ['RoutePointExtension']],
    ['RoutePointExtension', ['rpt']],
    ['rpt', []],
  ]),
};

export interface GpxDocument {
  name: string | null;
  track: Track;
  isJoinedWaypoints: boolean;
  namedWaypoints: (LatLon & { label: string })[];
}

class GpxCollector implements XmlVisitor {
  private readonly tracks = new TrackBuilder();
  private readonly routes = new TrackBuilder();
  private readonly waypoints = new TrackBuilder();
  private readonly namedWaypoints: GpxDocument['namedWaypoints'] = [];
  /** The builder that holds the most recent point. */
  private current = this.tracks;
  private documentName: string | null = null;
  private pointCount = 0;

  visitElement(name: string, attributes: XmlAttributes): void {
    switch (name) {
      case 'trkpt':
        return this.addPoint(this.tracks, attributes);
      case 'rtept':
      case 'rpt':
        return this.addPoint(this.routes, attributes);
      case 'wpt':
        return this.addPoint(this.waypoints, attributes);
      case 'trkseg':
        return this.tracks.startSegment();
      case 'trk':
        return this.tracks.startElement();
      case 'rte':
        return this.routes.startElement();
    }
  }

  visitTextElement(name: string, text: string, parentName: string): void {
    if (name === 'ele') {
      const elevationM = parseElevation(text);
      if (Number.isNaN(elevationM)) throw this.createValueError('height', text);
      if (elevationM !== null) this.current.setLastElevation(elevationM);
    } else if (name === 'time') {
      const timeMs = parseTime(text);
      if (timeMs !== null) this.current.setLastTime(timeMs);
    } else {
      this.setName(normalizeName(text), parentName);
    }
  }

  /** Takes the geometry from the tracks, or else the routes, or else the waypoints. */
  build(): GpxDocument {
    for (const source of [this.tracks, this.routes, this.waypoints]) {
      const track = source.build();
      if (track === null) continue;
      return {
        name: this.documentName ?? source.name,
        track,
        isJoinedWaypoints: source === this.waypoints && track.geometry.length > 1,
        namedWaypoints: this.namedWaypoints,
      };
    }
    throw new GpxError('noPoints');
  }

  private addPoint(builder: TrackBuilder, attributes: XmlAttributes): void {
    this.pointCount += 1;
    if (this.pointCount > MAX_POINT_COUNT) throw new GpxError('tooManyPoints');
    const latText = attributes.lat ?? '';
    const lonText = attributes.lon ?? '';
    const lat = parseCoordinate(latText, 90);
    const lon = parseCoordinate(lonText, 180);
    if (Number.isNaN(lat)) throw this.createValueError('latitude', latText);
    if (Number.isNaN(lon)) throw this.createValueError('longitude', lonText);
    builder.addPoint(lat, lon);
    this.current = builder;
  }

  private setName(name: string | null, parentName: string): void {
    if (parentName === 'trk') {
      this.tracks.setElementName(name);
    } else if (parentName === 'rte') {
      this.routes.setElementName(name);
    } else if (parentName === 'wpt') {
      const point = this.waypoints.getLastPoint();
      if (point && name) this.namedWaypoints.push({ lat: point[0], lon: point[1], label: name });
    } else {
      this.documentName ??= name;
    }
  }

  private createValueError(field: string, text: string): GpxError {
    const problem =
      text === ''
        ? `no ${field}`
        : `the ${field} “${truncateText(text, MAX_QUOTED_VALUE_LENGTH)}”, which is not valid`;
    return new GpxError('invalidValue', `Point ${this.pointCount} has ${problem}.`);
  }
}

/** Parses GPX 1.0 or 1.1 in short steps, and yields the progress from 0 to 1. Throws `GpxError`. */
export function* parseGpx(text: string): Generator<number, GpxDocument> {
  if (text.trim() === '') throw new GpxError('empty');
  const collector = new GpxCollector();
  yield* visitElements(text, GPX_STRUCTURE, collector);
  return collector.build();
}
