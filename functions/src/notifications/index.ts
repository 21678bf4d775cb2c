import { collectionPaths } from '@oriole/domain';
import type { FunctionArea } from '../core';
import { notifyMessageRecipient } from './notifyMessageRecipient';

export const notificationsArea = {
  callables: {},
  triggers: [
    {
      name: 'notifyMessageRecipient',
      document: `${collectionPaths.messages('{orderId}')}/{messageId}`,
      run: notifyMessageRecipient,
    },
  ],
} satisfies FunctionArea;
