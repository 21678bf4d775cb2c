import { parseSettings, serverSecretsSchema, serverSettingsSchema } from './settings';

const bankAccount = { bankName: 'Harbour Bank', accountName: 'Oriole', accountNumber: '0720418836' };
const environment = {
  SMS_GATEWAY_URL: 'https://sms.example/messages',
  BANK_ACCOUNTS: JSON.stringify({ SGD: bankAccount }),
};

test('parses the bank accounts from JSON', () => {
  expect(parseSettings(serverSettingsSchema, environment).BANK_ACCOUNTS).toEqual({ SGD: bankAccount });
});

test('names every missing setting', () => {
  expect(() => parseSettings(serverSettingsSchema, { BANK_ACCOUNTS: '' })).toThrow(
    'SMS_GATEWAY_URL: is missing\nBANK_ACCOUNTS: is missing',
  );
});

test('refuses a gateway URL without TLS', () => {
  expect(() => parseSettings(serverSettingsSchema, { ...environment, SMS_GATEWAY_URL: 'http://sms.example' })).toThrow(
    'SMS_GATEWAY_URL: must be an https URL',
  );
});

test('names a setting that is not JSON', () => {
  expect(() => parseSettings(serverSettingsSchema, { ...environment, BANK_ACCOUNTS: '{SGD' })).toThrow(
    'BANK_ACCOUNTS: must be JSON',
  );
});

test('names a short secret without quoting it', () => {
  const parseSecrets = () => parseSettings(serverSecretsSchema, { HASH_SECRET: 'hunter2', SMS_GATEWAY_TOKEN: 'token' });

  expect(parseSecrets).toThrow('HASH_SECRET');
  expect(parseSecrets).not.toThrow('hunter2');
});
