import { z } from 'zod';
import { SIGN_IN_CODE_LENGTH, type OpenBalance } from '../account/user';
import { languageSchema } from '../common/language';
import { messageTextSchema, personNameSchema, documentIdSchema, uuidSchema } from '../common/schemas';
import type { EpochMs } from '../common/time';
import { declareOutput, emptyInput, emptyOutput, type CallableDefinition } from './callableDefinition';

/** Any international form, such as `+886 0912-345-678`. The server normalises it. */
const typedPhoneSchema = z.string().max(40);

export const signInCodeSchema = z
  .string()
  .max(20)
  .transform((code) => code.normalize('NFKC').replace(/\s/g, ''))
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/));

export const accountCallables = {
  getServerTime: { access: 'public', input: emptyInput, output: declareOutput<{ now: EpochMs }>() },
  requestCode: {
    access: 'public',
    input: z.object({ phone: typedPhoneSchema, language: languageSchema.default('en') }),
    output: declareOutput<{ phone: string; resendAfterS: number }>(),
  },
  /** A code works once, except that the `requestId` that used it can repeat the call until the code expires. */
  verifyCode: {
    access: 'public',
    input: z.object({
      phone: typedPhoneSchema,
      code: signInCodeSchema,
      language: languageSchema.default('en'),
      requestId: uuidSchema.optional(),
    }),
    output: declareOutput<{ token: string }>(),
  },
  selectRole: {
    access: 'signed_in',
    input: z.object({ role: z.enum(['customer', 'driver']), name: personNameSchema }),
    output: declareOutput<{ token: string }>(),
  },
  getDeletionSummary: {
    access: ['customer', 'driver'],
    input: emptyInput,
    output: declareOutput<{ hasActiveOrder: boolean; openBalances: OpenBalance[] }>(),
  },
  deleteAccount: {
    access: ['customer', 'driver'],
    input: emptyInput,
    output: declareOutput<{ settlementReference: string | null }>(),
  },
  /** Opens the request `requestId`, or adds a message to it. */
  sendSupportMessage: {
    access: ['customer', 'driver'],
    input: z.object({
      requestId: documentIdSchema,
      messageId: uuidSchema,
      orderId: uuidSchema.nullable(),
      text: messageTextSchema,
    }),
    output: emptyOutput,
  },
} as const satisfies Record<string, CallableDefinition>;
