import {
  DomainError,
  isReviewDecisionAllowed,
  type Driver,
  type NotificationType,
  type ParsedCallableInput,
} from '@oriole/domain';

type Review = Pick<ParsedCallableInput<'reviewDriver'>, 'decision' | 'reason'>;

export interface ReviewOutcome {
  changes: Partial<Pick<Driver, 'status' | 'applicationState' | 'reviewReason' | 'online'>>;
  notificationType: NotificationType | null;
}

export function decideReviewOutcome(driver: Driver, { decision, reason }: Review): ReviewOutcome {
  if (!isReviewDecisionAllowed(driver, decision)) {
    throw new DomainError(
      'invalid_driver_transition',
      `decision ${decision} does not apply to status ${driver.status} with applicationState ${driver.applicationState}`,
    );
  }
  // The phone reports positions while `online` is true, and a job needs them to its end.
  const online = driver.activeOrderId !== null;
  switch (decision) {
    case 'approve':
      return {
        changes: { status: 'approved', applicationState: 'accepted', reviewReason: null },
        notificationType: 'application_approved',
      };
    case 'return':
      return {
        changes: { applicationState: 'returned', reviewReason: reason },
        notificationType: 'application_returned',
      };
    case 'suspend':
      return { changes: { status: 'suspended', reviewReason: reason, online }, notificationType: 'driver_suspended' };
    case 'reinstate':
      // A driver who was suspended before approval still has to be screened.
      return driver.applicationState === 'accepted'
        ? { changes: { status: 'approved', reviewReason: null, online }, notificationType: 'application_approved' }
        : { changes: { status: 'pending', reviewReason: null }, notificationType: null };
  }
}
