import { bankAccountsSettingSchema, BankTransferTopUpProvider } from './BankTransferTopUpProvider';

const bankAccount = { bankName: 'Harbour Bank', accountName: 'Oriole', accountNumber: '0720418836' };
const provider = new BankTransferTopUpProvider({ SGD: bankAccount });

async function getReference(transactionId: string) {
  const request = { transactionId, userId: 'user', method: 'bank_transfer', amount: 2000, currency: 'SGD' } as const;
  return (await provider.startTopUp(request)).providerRef;
}

test('offers no method in a currency without an account', () => {
  expect(provider.listMethods('HKD')).toEqual([]);
});

test('gives a repeated request the same reference', async () => {
  expect(await getReference('first')).toBe(await getReference('first'));
});

test('gives each transaction its own reference', async () => {
  expect(await getReference('first')).not.toBe(await getReference('second'));
});

test('the setting refuses a key that is not a currency code', () => {
  expect(bankAccountsSettingSchema.safeParse({ singapore: bankAccount }).success).toBe(false);
});
