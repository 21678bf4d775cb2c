import { readFile } from 'node:fs/promises';
import { coordinateSchema, type LngLat } from '@oriole/domain';
import { z } from 'zod';
import type { Polygon } from '../../dataset/serviceArea';
import { decodeSourceFile, SourceFileError } from './sourceFiles';

const positionSchema = z
  .tuple([coordinateSchema.shape.lng, coordinateSchema.shape.lat], z.number())
  .transform(([lng, lat]): LngLat => [lng, lat]);

const ringSchema = z
  .array(positionSchema)
  .min(4)
  .refine((ring) => String(ring[0]) === String(ring.at(-1)), 'a ring must end at its first position');

const polygonSchema = z.array(ringSchema).min(1);

const featureSchema = z.object({
  type: z.literal('Feature'),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
  ]),
});

const boundarySchema = z.discriminatedUnion('type', [
  featureSchema,
  z.object({ type: z.literal('FeatureCollection'), features: z.array(featureSchema).min(1) }),
]);

export async function readBoundary(filePath: string): Promise<Polygon[]> {
  const json = await decodeSourceFile<unknown>(filePath, 'JSON', async () =>
    JSON.parse(new TextDecoder().decode(await readFile(filePath))),
  );
  const { data: boundary, error } = boundarySchema.safeParse(json);
  if (error) {
    const { path, message } = error.issues[0]!;
    throw new SourceFileError(filePath, `expected a Polygon or MultiPolygon feature; ${path.join('.')}: ${message}`);
  }
  const features = boundary.type === 'Feature' ? [boundary] : boundary.features;
  return features.flatMap(({ geometry }) =>
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
  );
}
