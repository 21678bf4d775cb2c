import { SegmentFlag } from '../../routing/roadGraph';
import type { OsmTags } from '../sources/readOsmExtract';

interface RoadSpeeds {
  /** Selects the route. Fitted to reference fastest paths; only the ratios between road classes matter. */
  routingKmh: number;
  /** Gives the duration, signals and queues included. Fitted to door-to-door speeds in Singapore. */
  trafficKmh: number;
}

export interface RoadProfile extends RoadSpeeds {
  flags: number;
  /** True when traffic runs against the order of the way's nodes. */
  isReversed: boolean;
}

const SPEEDS_BY_HIGHWAY: Partial<Record<string, RoadSpeeds>> = {
  motorway: { routingKmh: 78, trafficKmh: 85 },
  motorway_link: { routingKmh: 45, trafficKmh: 60 },
  trunk: { routingKmh: 60, trafficKmh: 48 },
  trunk_link: { routingKmh: 50, trafficKmh: 36 },
  primary: { routingKmh: 55, trafficKmh: 32 },
  primary_link: { routingKmh: 50, trafficKmh: 24 },
  secondary: { routingKmh: 50, trafficKmh: 24 },
  secondary_link: { routingKmh: 45, trafficKmh: 20 },
  tertiary: { routingKmh: 45, trafficKmh: 21 },
  tertiary_link: { routingKmh: 45, trafficKmh: 20 },
  unclassified: { routingKmh: 40, trafficKmh: 19 },
  residential: { routingKmh: 40, trafficKmh: 19 },
  living_street: { routingKmh: 15, trafficKmh: 12 },
  service: { routingKmh: 15, trafficKmh: 13 },
};

/** From the most specific key to the least: the first one that a way has decides. */
const ACCESS_KEYS = ['goods', 'motorcar', 'motor_vehicle', 'vehicle', 'access'];
const CLOSED_ACCESS = ['no', 'agricultural', 'forestry', 'emergency', 'military', 'psv', 'bus', 'official'];
const RESTRICTED_ACCESS = ['private', 'destination', 'delivery', 'customers', 'permit', 'residents'];

/** Returns null for a way that a delivery vehicle cannot use. */
export function getRoadProfile(tags: OsmTags): RoadProfile | null {
  const speeds = SPEEDS_BY_HIGHWAY[tags.highway ?? ''];
  const access = ACCESS_KEYS.map((key) => tags[key]).find(Boolean) ?? 'yes';
  // The direction of a reversible road depends on the time of day.
  const isUnusable = tags.area === 'yes' || tags.oneway === 'reversible' || tags.service === 'emergency_access';
  if (!speeds || isUnusable || CLOSED_ACCESS.includes(access)) {
    return null;
  }

  const isMotorway = tags.highway === 'motorway' || tags.highway === 'motorway_link' || tags.motorroad === 'yes';
  const isElevatedExpressway = (tags.highway === 'trunk' || tags.highway === 'trunk_link') && isTagSet(tags.bridge);
  const isTunnel = isTagSet(tags.tunnel) && tags.tunnel !== 'building_passage';
  const flags =
    (isOneWay(tags) ? SegmentFlag.ONE_WAY : 0) |
    (isMotorway || isElevatedExpressway || isTunnel ? SegmentFlag.NO_STOPPING : 0) |
    (RESTRICTED_ACCESS.includes(access) ? SegmentFlag.RESTRICTED : 0) |
    (isTagSet(tags.bridge) ? SegmentFlag.BRIDGE : 0);
  return { ...speeds, flags, isReversed: tags.oneway === '-1' || tags.oneway === 'reverse' };
}

function isOneWay({ oneway, junction, highway }: OsmTags): boolean {
  if (oneway === undefined) {
    return junction === 'roundabout' || junction === 'circular' || highway === 'motorway';
  }
  return ['yes', 'true', '1', '-1', 'reverse'].includes(oneway);
}

function isTagSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}
