import {
  getPlateKey,
  TRAINING_TOPICS,
  type Coordinate,
  type Driver,
  type DriverPositionFields,
  type EpochMs,
  type ImagePath,
  type User,
} from '@oriole/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { geohashForLocation } from 'geofire-common';
import { syncDriverLocation } from '../../functions/src/drivers/driverAvailability';
import { storeImage } from '../../functions/src/images/storeImage';
import { getAdminContext } from '../stack/adminContext';
import { SAMPLE_IMAGES } from './sampleImages';
import { createUser, type SignedInUser, type UserOptions } from './users';

export interface DriverOptions extends UserOptions {
  vehicleTypeId?: string;
  /** Puts the driver online at this position. Without it the driver is offline. */
  position?: Coordinate;
  /** Overrides fields of the approved `Driver` document. */
  driver?: Partial<Driver>;
}

function storeDocuments(transaction: Transaction, { id: ownerId, createdAt }: User): ImagePath[] {
  return (['licence', 'identity'] as const).map((kind) => {
    const { contentType, base64 } = SAMPLE_IMAGES[kind];
    const image = { kind, contentType, bytes: Buffer.from(base64, 'base64') };
    const metadata = { id: `${ownerId}-${kind}`, ownerId, customerId: null, orderId: null, createdAt };
    return storeImage({ ...getAdminContext(), transaction }, image, metadata);
  });
}

/** What a phone writes to its location document. */
export function createPositionFields(
  { lat, lng }: Coordinate,
  heading: number | null,
  now: EpochMs,
): DriverPositionFields & { lastSeenAt: Timestamp } {
  const geohash = geohashForLocation([lat, lng]);
  return { lastLat: lat, lastLng: lng, geohash, heading, capturedAt: now, lastSeenAt: Timestamp.fromMillis(now) };
}

/** Reports a position for the driver. `lastSeenAt` follows the dev clock, which a server timestamp does not. */
export async function setDriverPosition(
  { id }: Pick<User, 'id'>,
  position: Coordinate,
  heading: number | null = null,
): Promise<void> {
  const { collections, clock } = getAdminContext();
  await collections.driverLocations.doc(id).update({ ...createPositionFields(position, heading, clock.now()) });
}

/** Reports the driver's last position again. */
export async function refreshDriverPosition({ id }: Pick<User, 'id'>): Promise<void> {
  const { collections, clock } = getAdminContext();
  const now = clock.now();
  await collections.driverLocations.doc(id).update({ capturedAt: now, lastSeenAt: Timestamp.fromMillis(now) });
}

/** Creates an approved driver, with a van by default. */
export async function createDriver({
  vehicleTypeId = 'van',
  position,
  driver: overrides = {},
  ...userOptions
}: DriverOptions = {}): Promise<SignedInUser> {
  const { firestore, collections } = getAdminContext();
  const user = await createUser({ name: 'Rahim Ismail', ...userOptions, role: 'driver' });
  const { id: userId, marketId, createdAt } = user;
  const { plate = 'GBK 4821 T' } = overrides;
  const questionCount = TRAINING_TOPICS.length;

  await firestore.runTransaction(async (transaction) => {
    const driver: Driver = {
      userId,
      marketId,
      vehicleTypeId,
      plate,
      plateKey: getPlateKey(plate),
      status: 'approved',
      applicationState: 'accepted',
      reviewReason: null,
      docs: overrides.docs ?? storeDocuments(transaction, user),
      training: { correctCount: questionCount, questionCount, hasPassed: true, submittedAt: createdAt },
      online: position !== undefined,
      activeOrderId: null,
      rating: null,
      ratingCount: 0,
      balance: 0,
      createdAt,
      submittedAt: createdAt,
      ...overrides,
    };
    transaction.create(collections.drivers.doc(userId), driver);
    if (position) {
      syncDriverLocation({ transaction, collections }, driver, null);
    }
  });
  if (position) {
    await setDriverPosition(user, position);
  }
  return user;
}
