import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const latLonSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type LatLon = z.infer<typeof latLonSchema>;

/** Latitude first; GeoJSON and MapLibre use the reverse order. Elevation is above sea level. */
export type GeometryPoint = [lat: number, lon: number, ele?: number];

export const bboxSchema = z.tuple([
  longitudeSchema,
  latitudeSchema,
  longitudeSchema,
  latitudeSchema,
]);
export type Bbox = [west: number, south: number, east: number, north: number];

export const mapStyleNameSchema = z.enum(['topo', 'satellite']);
export type MapStyleName = z.infer<typeof mapStyleNameSchema>;
