import {
  DomainError,
  findCurrentStop,
  findJobActionRefusal,
  findRoundingRefusal,
  throwIfRefused,
  type CallableOutput,
  type Job,
  type Refusal,
  type User,
} from '@oriole/domain';
import {
  awaitReads,
  readMarket,
  runInTransaction,
  type CallableRequest,
  type ServerContext,
  type TransactionContext,
} from '../core';
import { isActionRecorded, readJob } from '../orders/orderStore';
import { acceptAction } from './acceptAction';
import { inspectSubmission, type JobSubmission } from './jobSubmission';
import { storeRefusedAction } from './refuseAction';

async function findSubmissionRefusal(
  context: ServerContext,
  { driverId, action, imageRefusal }: JobSubmission,
  job: Job,
): Promise<Refusal | null> {
  if (job.order.driverId !== driverId) {
    return { code: 'job_not_assigned', message: `order ${job.order.id} is not assigned to driver ${driverId}` };
  }
  const purchase = action.type === 'pick_up' ? action.purchase : null;
  const costRefusal = purchase && findRoundingRefusal(purchase.cost, await readMarket(context, job.order.marketId));
  return findJobActionRefusal(job, action) ?? costRefusal ?? imageRefusal;
}

async function readEarlierRefusal(
  { transaction, collections }: TransactionContext,
  { actionId, driverId }: JobSubmission,
): Promise<Refusal | null> {
  const refusedAction = (await transaction.get(collections.refusedActions.doc(actionId))).data();
  if (refusedAction && refusedAction.driverId !== driverId) {
    throw new DomainError('permission_denied', `actionId ${actionId} belongs to another user`);
  }
  return refusedAction ? { code: refusedAction.errorCode, message: `action ${actionId} was refused before` } : null;
}

/** Returns a refusal instead of throwing it, because a throw would roll back the record of the refused action. */
async function processSubmission(
  context: TransactionContext,
  submission: JobSubmission,
  user: User,
): Promise<Refusal | null> {
  const [wasAccepted, earlierRefusal, job] = await awaitReads([
    isActionRecorded(context, submission, user),
    readEarlierRefusal(context, submission),
    readJob(context, submission.orderId),
  ]);
  if (wasAccepted || earlierRefusal) {
    return earlierRefusal;
  }
  const refusal = await findSubmissionRefusal(context, submission, job);
  const stop = findCurrentStop(job.stops);
  if (refusal) {
    await storeRefusedAction(context, submission, job, refusal);
  } else if (stop) {
    await acceptAction(context, submission, job, stop);
  }
  return refusal;
}

/** A replay of `actionId` returns the first outcome, whether that was success or a refusal. */
export async function submitJobAction(
  context: ServerContext,
  request: CallableRequest<'submitJobAction'>,
): Promise<CallableOutput<'submitJobAction'>> {
  const submission = await inspectSubmission(request, context.clock.now());
  throwIfRefused(await runInTransaction(context, (context) => processSubmission(context, submission, request.user)));
  return null;
}
