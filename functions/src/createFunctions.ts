import { FUNCTIONS_REGION, type CallableName } from '@oriole/domain';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, type HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';
import { callableHandlers, documentCreatedTriggers, scheduledFunctions, taskHandlers } from './areas';
import { createServerContext, type ServerContext, type ServerServices } from './core';
import { getClientAddress } from './core/clientAddress';
import { invokeCallable } from './core/invokeCallable';

/** A cold start here would use up part of an offer's 15 s, and turn a timely accept into an expired one. */
const WARM_CALLABLES: readonly CallableName[] = ['acceptOffer'];

interface FunctionsConfiguration {
  /** Called on the first request, because secrets have no value while the CLI analyses the code. */
  createServices(): ServerServices;
  secrets?: GlobalOptions['secrets'];
}

/** Returns every function by its deployed name. */
export function createFunctions({ createServices, secrets = [] }: FunctionsConfiguration): Record<string, unknown> {
  // An instance serves 80 requests at once, and holds the road graph of each market that it has routed in.
  const options = { region: FUNCTIONS_REGION, memory: '1GiB', maxInstances: 20, secrets } as const;
  let context: ServerContext | undefined;
  const getContext = (): ServerContext => (context ??= createServerContext(createServices()));
  const functions: Record<string, unknown> = {};

  function addCallable<Name extends CallableName>(name: Name): void {
    const minInstances = WARM_CALLABLES.includes(name) ? 1 : 0;
    functions[name] = onCall({ ...options, minInstances }, ({ data, auth, rawRequest }) =>
      invokeCallable(getContext(), name, callableHandlers[name], {
        data,
        identity: auth ? { userId: auth.uid, roleClaim: auth.token.role } : null,
        ipAddress: getClientAddress(rawRequest.get('X-Forwarded-For'), rawRequest.socket.remoteAddress),
      }).catch((error: HttpsError) => {
        // A refusal's message may quote the input, so only its code and details are logged.
        logger.info('Callable refused', { callableName: name, userId: auth?.uid ?? null, details: error.details });
        throw error;
      }),
    );
  }
  (Object.keys(callableHandlers) as CallableName[]).forEach(addCallable);

  for (const { name, run } of taskHandlers) {
    // Offers last 15 s, so retries come quickly. The scheduled recovery takes over after the last one.
    const retryConfig = { maxAttempts: 5, minBackoffSeconds: 1, maxBackoffSeconds: 10 };
    functions[name] = onTaskDispatched({ ...options, retryConfig }, ({ data }) => run(getContext(), data));
  }
  for (const { name, intervalMinutes, run } of scheduledFunctions) {
    functions[name] = onSchedule({ ...options, schedule: `every ${intervalMinutes} minutes` }, () => run(getContext()));
  }
  for (const { name, document, run } of documentCreatedTriggers) {
    functions[name] = onDocumentCreated({ ...options, document }, ({ data }) => data && run(getContext(), data));
  }
  return functions;
}
