import { createHash } from 'node:crypto';
import {
  DomainError,
  getPlateKey,
  throwIfRefused,
  type CallableOutput,
  type Driver,
  type ImagePath,
  type ParsedCallableInput,
  type Refusal,
} from '@oriole/domain';
import { assertAccountActive } from '../account/assertAccountActive';
import { readMarketCatalog, requireData, runInTransaction, type CallableRequest, type ServerContext } from '../core';
import { inspectImage } from '../images/inspectImage';
import { getImagePath, storeImage } from '../images/storeImage';

type Application = ParsedCallableInput<'submitDriverApplication'>;

/** In the order of `Driver.docs`. */
const DOCUMENT_KINDS = ['licence', 'identity'] as const;

function findDocumentPath({ userId, docs }: Driver, kind: (typeof DOCUMENT_KINDS)[number]): ImagePath | null {
  return docs.find((path) => path.startsWith(getImagePath(`${userId}-${kind}`))) ?? null;
}

function findEditRefusal({ status, applicationState }: Driver): Refusal | null {
  if (status === 'pending' && (applicationState === 'draft' || applicationState === 'returned')) {
    return null;
  }
  return { code: 'application_not_editable', message: `status is ${status}, applicationState is ${applicationState}` };
}

export async function uploadDriverDocument(
  context: ServerContext,
  { input: { kind, image: upload }, user }: CallableRequest<'uploadDriverDocument'>,
): Promise<CallableOutput<'uploadDriverDocument'>> {
  const { image, refusal } = await inspectImage(upload, kind);
  if (!image) {
    throw new DomainError(refusal.code, refusal.message);
  }
  // The content hash makes a replay idempotent, and gives a retake a path that no client has cached.
  const id = `${user.id}-${kind}-${createHash('sha256').update(image.bytes).digest('hex').slice(0, 16)}`;
  const reference = context.collections.drivers.doc(user.id);
  return runInTransaction(context, async (context) => {
    const { transaction, firestore, clock } = context;
    await assertAccountActive(context, user.id);
    const driver = requireData(await transaction.get(reference));
    throwIfRefused(findEditRefusal(driver));
    const metadata = { id, ownerId: user.id, customerId: null, orderId: null, createdAt: clock.now() };
    const imagePath = storeImage(context, image, metadata);
    const previousPath = findDocumentPath(driver, kind);
    if (previousPath && previousPath !== imagePath) {
      transaction.delete(firestore.doc(previousPath));
    }
    const docs = DOCUMENT_KINDS.flatMap((slot) => (slot === kind ? imagePath : (findDocumentPath(driver, slot) ?? [])));
    transaction.update(reference, { docs });
    return { imagePath };
  });
}

function isAlreadySubmitted(driver: Driver, { marketId, vehicleTypeId, plate }: Application): boolean {
  return (
    (driver.applicationState === 'submitted' || driver.applicationState === 'accepted') &&
    driver.marketId === marketId &&
    driver.vehicleTypeId === vehicleTypeId &&
    driver.plate === plate
  );
}

function findSubmissionRefusal(driver: Driver, { marketId }: Application): Refusal | null {
  if (driver.docs.length < DOCUMENT_KINDS.length) {
    return { code: 'documents_missing', message: `docs must hold ${DOCUMENT_KINDS.join(' and ')}` };
  }
  if (!driver.training?.hasPassed) {
    return { code: 'training_not_passed', message: `driver ${driver.userId} has not passed the quiz` };
  }
  // The ledger has one currency, so a debt from a deleted account ties the driver to its market.
  if (driver.balance !== 0 && marketId !== driver.marketId) {
    return { code: 'market_unavailable', message: `marketId must be ${driver.marketId} while balance is not 0` };
  }
  return null;
}

export async function submitDriverApplication(
  context: ServerContext,
  { input, user }: CallableRequest<'submitDriverApplication'>,
): Promise<null> {
  const { vehicleTypes } = await readMarketCatalog(context, input.marketId);
  if (!vehicleTypes.some(({ id, active }) => active && id === input.vehicleTypeId)) {
    throw new DomainError('vehicle_unavailable', `vehicleTypeId ${input.vehicleTypeId} is not active`);
  }
  const reference = context.collections.drivers.doc(user.id);
  await runInTransaction(context, async (context) => {
    const driver = requireData(await context.transaction.get(reference));
    if (isAlreadySubmitted(driver, input)) {
      return;
    }
    throwIfRefused(findEditRefusal(driver) ?? findSubmissionRefusal(driver, input));
    context.transaction.update(reference, {
      ...input,
      plateKey: getPlateKey(input.plate),
      applicationState: 'submitted',
      reviewReason: null,
      submittedAt: context.clock.now(),
    });
    // The user's market decides whose queue gets a support request without an order.
    context.transaction.update(context.collections.users.doc(user.id), { marketId: input.marketId });
  });
  return null;
}
