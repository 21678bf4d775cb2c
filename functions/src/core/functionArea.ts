import type { CallableName, CallableOutput, callables, ParsedCallableInput, User } from '@oriole/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { ServerContext } from './serverContext';
import type { TaskHandler } from './tasks';

export interface CallableRequest<Name extends CallableName> {
  name: Name;
  input: ParsedCallableInput<Name>;
  /** The caller's current user document, whose status and role are already checked. Null for a public callable. */
  user: (typeof callables)[Name]['access'] extends 'public' ? null : User;
  ipAddress: string;
}

/** Throws a `DomainError` to refuse the request. */
export type CallableHandler<Name extends CallableName> = (
  context: ServerContext,
  request: CallableRequest<Name>,
) => Promise<CallableOutput<Name>>;

export type CallableHandlers = { [Name in CallableName]: CallableHandler<Name> };

export interface ScheduledFunction {
  name: string;
  intervalMinutes: number;
  run(context: ServerContext): Promise<void>;
}

/** Runs at least once for each new document. */
export interface DocumentCreatedTrigger {
  name: string;
  /** A path pattern, such as `orders/{orderId}/messages/{messageId}`. */
  document: string;
  run(context: ServerContext, snapshot: QueryDocumentSnapshot): Promise<void>;
}

/** What one directory of the server contributes to the deployment. */
export interface FunctionArea {
  callables: Partial<CallableHandlers>;
  tasks?: TaskHandler[];
  schedules?: ScheduledFunction[];
  triggers?: DocumentCreatedTrigger[];
}
