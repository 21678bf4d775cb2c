import { DomainError, type AuditLogEntry, type CallableName, type User } from '@oriole/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from './serverContext';

export type AuditRecord = Pick<AuditLogEntry, 'targetPath' | 'details'>;

interface StaffRequest {
  name: CallableName;
  input: { actionId: string };
  user: User;
}

/**
 * Runs `mutate` and writes its audit log entry in one transaction. The entry's id is the action id,
 * so a replay skips `mutate` and returns null.
 */
export function runStaffAction<Result extends AuditRecord>(
  { firestore, collections, clock }: ServerContext,
  { name, input: { actionId }, user }: StaffRequest,
  mutate: (transaction: Transaction) => Promise<Result>,
): Promise<Result | null> {
  const entryReference = collections.auditLog.doc(actionId);
  return firestore.runTransaction(async (transaction) => {
    const earlierEntry = (await transaction.get(entryReference)).data();
    if (earlierEntry) {
      if (earlierEntry.staffId !== user.id || earlierEntry.callableName !== name) {
        throw new DomainError('permission_denied', `actionId ${actionId} belongs to another action`);
      }
      return null;
    }
    const result = await mutate(transaction);
    transaction.create(entryReference, {
      id: actionId,
      staffId: user.id,
      callableName: name,
      targetPath: result.targetPath,
      details: result.details,
      createdAt: clock.now(),
    });
    return result;
  });
}
