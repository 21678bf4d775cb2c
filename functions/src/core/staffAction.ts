import { DomainError, type AuditLogEntry, type CallableName, type User } from '@oriole/domain';
import type { ServerContext } from './serverContext';
import { runInTransaction, type TransactionContext } from './transactions';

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
  context: ServerContext,
  { name, input: { actionId }, user }: StaffRequest,
  mutate: (context: TransactionContext) => Promise<Result>,
): Promise<Result | null> {
  const entryReference = context.collections.auditLog.doc(actionId);
  return runInTransaction(context, async (context) => {
    const { transaction, clock } = context;
    const earlierEntry = (await transaction.get(entryReference)).data();
    if (earlierEntry) {
      if (earlierEntry.staffId !== user.id || earlierEntry.callableName !== name) {
        throw new DomainError('permission_denied', `actionId ${actionId} belongs to another action`);
      }
      return null;
    }
    const result = await mutate(context);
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
