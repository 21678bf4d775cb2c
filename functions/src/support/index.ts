import type { FunctionArea } from '../core';
import { answerSupportRequest } from './answerSupportRequest';
import { sendSupportMessage } from './sendSupportMessage';

export const supportArea = { callables: { sendSupportMessage, answerSupportRequest } } satisfies FunctionArea;
