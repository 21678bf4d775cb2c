import { z } from 'zod';
import { documentIdSchema, personNameSchema, positiveAmountSchema, uuidSchema } from '../common/schemas';
import { TOP_UP_METHODS, type TopUpMethod, type WalletTransaction } from '../wallet/wallet';
import { declareOutput, type CallableDefinition } from './callableDefinition';

export const bankAccountSchema = z.object({
  bankName: personNameSchema,
  accountName: personNameSchema,
  accountNumber: z
    .string()
    .max(60)
    .transform((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d{6,24}$/)),
});

const walletMutationSchema = z.object({
  transactionId: uuidSchema,
  marketId: documentIdSchema,
  amount: positiveAmountSchema,
});

export const walletCallables = {
  listTopUpMethods: {
    access: ['customer'],
    input: z.object({ marketId: documentIdSchema }),
    output: declareOutput<{ methods: TopUpMethod[] }>(),
  },
  createTopUp: {
    access: ['customer'],
    input: walletMutationSchema.extend({ method: z.enum(TOP_UP_METHODS) }),
    output: declareOutput<WalletTransaction>(),
  },
  requestWithdrawal: {
    access: ['customer'],
    input: walletMutationSchema.extend({ bankAccount: bankAccountSchema }),
    output: declareOutput<WalletTransaction>(),
  },
} as const satisfies Record<string, CallableDefinition>;
