import { decode, encode } from '@googlemaps/polyline-codec';
import CheapRuler from 'cheap-ruler';
import { z } from 'zod';
import { TEXT_LIMITS } from './schemas';

export const coordinateSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export type Coordinate = z.infer<typeof coordinateSchema>;

/** GeoJSON order: longitude first. */
export type LngLat = [lng: number, lat: number];
export type Bounds = [west: number, south: number, east: number, north: number];

export const placeSchema = coordinateSchema.extend({
  title: z.string().trim().min(1).max(TEXT_LIMITS.address),
  subtitle: z.string().trim().max(TEXT_LIMITS.address),
});
export type Place = z.infer<typeof placeSchema>;

export interface AddressMatch extends Place {
  /** True when the query identifies this address with no corrected, missing or ambiguous term. */
  isCertain: boolean;
}

export interface RouteLeg {
  distanceM: number;
  /** Driving time, without handling time at stops. */
  durationS: number;
  /** Encoded polyline, precision 5. */
  polyline: string;
}

export interface Route {
  distanceM: number;
  durationS: number;
  /** `legs[i]` leads from point `i` to point `i + 1`. */
  legs: RouteLeg[];
}

export interface PathSplit {
  travelledPath: LngLat[];
  remainingPath: LngLat[];
  remainingDistanceM: number;
  /** Straight-line distance from the position to the path. */
  deviationM: number;
}

export function toLngLat({ lng, lat }: Coordinate): LngLat {
  return [lng, lat];
}

export function encodePolyline(path: LngLat[]): string {
  return encode(path.map(([lng, lat]) => [lat, lng]));
}

export function decodePolyline(polyline: string): LngLat[] {
  return decode(polyline).map(([lat, lng]) => [lng, lat]);
}

/** Straight-line distance, accurate to 0.1% at city scale. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return new CheapRuler(from.lat, 'meters').distance(toLngLat(from), toLngLat(to));
}

/** Splits `path` at the point closest to `position`. */
export function splitPath(path: LngLat[], position: Coordinate): PathSplit {
  const ruler = new CheapRuler(position.lat, 'meters');
  const { point, index } = ruler.pointOnLine(path, toLngLat(position));
  const remainingPath = [point, ...path.slice(index + 1)];
  return {
    travelledPath: [...path.slice(0, index + 1), point],
    remainingPath,
    remainingDistanceM: ruler.lineDistance(remainingPath),
    deviationM: ruler.distance(point, toLngLat(position)),
  };
}
