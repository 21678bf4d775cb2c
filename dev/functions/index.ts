import '../stack/disableCloudMetadata';
import { FUNCTIONS_REGION } from '@oriole/domain';
import { onCall, onRequest } from 'firebase-functions/https';
import { scheduledFunctions } from '../../functions/src/areas';
import { createServerContext, listData } from '../../functions/src/core';
import { createFunctions } from '../../functions/src/createFunctions';
import { getAdminContext } from '../stack/adminContext';
import { createDevServices } from './createDevServices';
import { getSmsInbox } from './InboxSmsSender';

const INBOX_PAGE_SIZE = 20;

const devSmsInbox = onRequest({ region: FUNCTIONS_REGION, cors: true }, async (_request, response) => {
  const inbox = getSmsInbox(getAdminContext().firestore);
  response.json(listData(await inbox.orderBy('sentAt', 'desc').limit(INBOX_PAGE_SIZE).get()));
});

/** The emulator never fires a scheduled function. This runs the one in `data.name`, or all of them. */
const devRunSchedules = onRequest({ region: FUNCTIONS_REGION }, async (request, response) => {
  const name: string | undefined = request.body.data.name;
  const selectedFunctions = scheduledFunctions.filter((candidate) => name === undefined || candidate.name === name);
  if (name !== undefined && selectedFunctions.length === 0) {
    response.status(404).send(`no scheduled function has the name ${name}`);
    return;
  }
  const context = createServerContext(createDevServices());
  for (const { run } of selectedFunctions) {
    await run(context);
  }
  response.status(204).end();
});

/** The server benchmark's baseline: a callable that only writes one document. */
const devWriteOffer = onCall({ region: FUNCTIONS_REGION }, async ({ data }) => {
  await getAdminContext().collections.offers.doc(data.id).set(data);
});

export = { ...createFunctions({ createServices: createDevServices }), devSmsInbox, devRunSchedules, devWriteOffer };
