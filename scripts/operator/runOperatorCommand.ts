import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createCollections, type ServerContext } from '../../functions/src/core';
import { reportFailure } from '../common/reportFailure';

export type OperatorContext = Pick<ServerContext, 'firestore' | 'auth' | 'collections'>;

/** Returns the line to print, or null when `args` do not fit the usage. */
type OperatorCommand = (context: OperatorContext, args: string[]) => Promise<string | null>;

async function executeCommand(usage: string, command: OperatorCommand): Promise<string> {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { project: { type: 'string' } } });
  if (!values.project) {
    throw new Error(usage);
  }
  // The credentials come from gcloud or GOOGLE_APPLICATION_CREDENTIALS, so the cloud metadata address is not probed.
  process.env.METADATA_SERVER_DETECTION ??= 'none';
  const app = initializeApp({ projectId: values.project });
  const firestore = getFirestore(app);
  const output = await command(
    { firestore, auth: getAuth(app), collections: createCollections(firestore) },
    positionals,
  );
  if (output === null) {
    throw new Error(usage);
  }
  return output;
}

/** Runs `command` on the project that `--project` names. There is no default, so that none is changed by accident. */
export function runOperatorCommand(usage: string, command: OperatorCommand): void {
  executeCommand(usage, command).then(console.log, reportFailure);
}
