import { readDocument, readDocuments, type FirebaseConnection } from '@oriole/client/core';
import {
  collectionPaths,
  decodePolyline,
  findCurrentStop,
  SECOND_MS,
  splitPath,
  toLngLat,
  type Coordinate,
  type Driver,
  type DriverLocation,
  type Market,
  type Stop,
} from '@oriole/domain';
import CheapRuler from 'cheap-ruler';
import { collection, doc, getDoc, getDocs, orderBy, query } from 'firebase/firestore';
import type { DevicePosition, LocationSource } from '@/services/driver';

const TICK_MS = SECOND_MS;
/** Faster than a real vehicle, so that a trial job takes a few minutes. */
const STEP_M = 40;

type Pose = Omit<DevicePosition, 'measuredAt'>;

function advanceTowardsStop(pose: Pose, stop: Stop): Pose {
  const ruler = new CheapRuler(pose.lat, 'meters');
  const road = stop.leg ? decodePolyline(stop.leg.polyline) : [];
  const path = road.length >= 2 ? splitPath(road, pose).remainingPath : [toLngLat(pose), toLngLat(stop)];
  const [lng, lat] = ruler.along(path, STEP_M);
  const hasMoved = ruler.distance(toLngLat(pose), [lng, lat]) > 1;
  return { lat, lng, heading: hasMoved ? (ruler.bearing(toLngLat(pose), [lng, lat]) + 360) % 360 : null };
}

/** Starts at the driver's last position, or the centre of their market, and drives to the job's current stop. */
export class SimulatedLocationSource implements LocationSource {
  private pose: Pose | null = null;
  private timer: ReturnType<typeof setInterval> | undefined;
  private listener: ((position: DevicePosition) => Promise<void>) | null = null;

  constructor(private readonly firebase: FirebaseConnection) {}

  async start(): Promise<void> {
    await this.stop();
    const driver = await this.readDriver();
    this.pose = { ...(await this.findStartCoordinate(driver)), heading: null };
    this.timer = setInterval(() => void this.tick(), TICK_MS);
    void this.tick();
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
  }

  setListener(listener: (position: DevicePosition) => Promise<void>): void {
    this.listener = listener;
  }

  private async tick(): Promise<void> {
    if (this.pose) {
      void this.listener?.({ ...this.pose, measuredAt: Date.now() });
    }
    // The vehicle waits while the job cannot be read.
    const stop = await this.readCurrentStop().catch(() => null);
    if (this.pose && stop) {
      this.pose = advanceTowardsStop(this.pose, stop);
    }
  }

  private async read<Data>(collectionPath: string, id: string): Promise<Data> {
    const data = readDocument<Data>(await getDoc(doc(this.firebase.firestore, collectionPath, id)));
    if (!data) {
      throw new Error(`${collectionPath}/${id} does not exist`);
    }
    return data;
  }

  private readDriver(): Promise<Driver> {
    return this.read<Driver>(collectionPaths.drivers, this.firebase.auth.currentUser?.uid ?? '');
  }

  private async findStartCoordinate({ userId, marketId }: Driver): Promise<Coordinate> {
    const { lastLat, lastLng } = await this.read<DriverLocation>(collectionPaths.driverLocations, userId);
    if (lastLat !== undefined && lastLng !== undefined) {
      return { lat: lastLat, lng: lastLng };
    }
    return (await this.read<Market>(collectionPaths.markets, marketId)).center;
  }

  private async readCurrentStop(): Promise<Stop | null> {
    const { activeOrderId } = await this.readDriver();
    if (activeOrderId === null) {
      return null;
    }
    const stops = collection(this.firebase.firestore, collectionPaths.stops(activeOrderId));
    return findCurrentStop(readDocuments<Stop>(await getDocs(query(stops, orderBy('seq')))));
  }
}
