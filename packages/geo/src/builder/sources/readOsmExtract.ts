import { readFile } from 'node:fs/promises';
import { finished } from 'node:stream/promises';
import type { Coordinate, LngLat } from '@oriole/domain';
import { OSMTransform } from 'osm-pbf-parser-node';
import { decodeSourceFile } from './sourceFiles';

export type OsmTags = Partial<Record<string, string>>;

export interface OsmWay {
  tags: OsmTags;
  nodeIds: number[];
}

export interface OsmPlace extends Coordinate {
  tags: OsmTags;
}

export interface OsmExtract {
  nodePositions: Map<number, LngLat>;
  /** Ways with a `highway` tag. */
  highways: OsmWay[];
  /** Named nodes, and named ways other than highways at the mean of their nodes. */
  places: OsmPlace[];
}

type OsmElement =
  | { type: 'node'; id: number; lat: number; lon: number; tags?: OsmTags }
  | { type: 'way'; refs: number[]; tags?: OsmTags }
  | { type?: 'relation' };

export function readOsmExtract(filePath: string): Promise<OsmExtract> {
  return decodeSourceFile(filePath, 'OSM PBF', async () => {
    const bytes = await readFile(filePath);
    if (bytes.length === 0) {
      throw new Error('the file is empty');
    }
    const extract: OsmExtract = { nodePositions: new Map(), highways: [], places: [] };
    const namedWays: OsmWay[] = [];

    // The parser throws from write() on malformed input. Piping a file stream into it would make that uncatchable.
    const parser = new OSMTransform({ withTags: { node: true, way: true, relation: false } });
    parser.on('data', (elements: OsmElement[]) => {
      elements.forEach((element) => addElement(extract, namedWays, element));
    });
    parser.end(bytes);
    // The parser's own message for an incomplete block is only "input format error".
    await finished(parser).catch((cause: unknown) => {
      throw new Error('the file is truncated or in another format', { cause });
    });

    for (const { tags, nodeIds } of namedWays) {
      const positions = [...new Set(nodeIds)].map((id) => extract.nodePositions.get(id)).filter((value) => !!value);
      if (positions.length > 0) {
        extract.places.push({ tags, ...getMeanPosition(positions) });
      }
    }
    return extract;
  });
}

function addElement(extract: OsmExtract, namedWays: OsmWay[], element: OsmElement): void {
  if (element.type === 'node') {
    extract.nodePositions.set(element.id, [element.lon, element.lat]);
    if (element.tags?.name) {
      extract.places.push({ tags: element.tags, lat: element.lat, lng: element.lon });
    }
  } else if (element.type === 'way' && element.tags?.highway) {
    extract.highways.push({ tags: element.tags, nodeIds: element.refs });
  } else if (element.type === 'way' && element.tags?.name) {
    namedWays.push({ tags: element.tags, nodeIds: element.refs });
  }
}

function getMeanPosition(positions: LngLat[]): Coordinate {
  const getMean = (values: number[]): number =>
    Number((values.reduce((sum, value) => sum + value, 0) / values.length).toFixed(6));
  return { lng: getMean(positions.map(([lng]) => lng)), lat: getMean(positions.map(([, lat]) => lat)) };
}
