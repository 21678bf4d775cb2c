import { DEV_PROJECT_ID, LOOPBACK_HOST } from '../../dev/stackAddresses';
import { getStackConfig } from '../harness';

/** Every document with its update time, for showing that a refused call changed nothing. */
export async function readAllDocuments(): Promise<unknown[]> {
  const origin = `http://${LOOPBACK_HOST}:${getStackConfig().ports.firestore}`;
  // The Admin SDK has no query across all collections.
  const response = await fetch(`${origin}/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  const results = (await response.json()) as { document?: unknown }[];
  return results.flatMap(({ document }) => document ?? []);
}
