import { createHash } from 'node:crypto';
import type { z } from 'zod';
import type { ServerContext } from './serverContext';

/** A task's name and payload. It is separate from the handler, so that a handler can schedule its own task. */
export interface TaskDeclaration<Payload extends object> {
  /** The name of the deployed task function. */
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export interface TaskHandler {
  name: string;
  /** A rejection makes the queue deliver the task again. */
  run(context: ServerContext, payload: unknown): Promise<void>;
}

export function declareTask<Payload extends object>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
): TaskDeclaration<Payload> {
  return { name, payloadSchema };
}

export function createTaskHandler<Payload extends object>(
  { name, payloadSchema }: TaskDeclaration<Payload>,
  run: (context: ServerContext, payload: Payload) => Promise<void>,
): TaskHandler {
  return { name, run: (context, payload) => run(context, payloadSchema.parse(payload)) };
}

/** A hash, because Cloud Tasks restricts the characters of an id and slows down on sequential ones. */
export function getTaskKey(taskName: string, id: string): string {
  return createHash('sha256').update(`${taskName}:${id}`).digest('hex');
}
