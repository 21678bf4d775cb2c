import { z } from 'zod';
import { bankAccountsSettingSchema } from './wallet/BankTransferTopUpProvider';

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('must be JSON');
    return z.NEVER;
  }
});

/** Deployed with the functions, in their `.env` file. */
export const serverSettingsSchema = z.object({
  SMS_GATEWAY_URL: z.url({ protocol: /^https$/, error: 'must be an https URL' }),
  BANK_ACCOUNTS: jsonTextSchema.pipe(bankAccountsSettingSchema),
});

/** Kept in Secret Manager, and present in the environment only while a function runs. */
export const serverSecretsSchema = z.object({
  HASH_SECRET: z.string().min(32),
  SMS_GATEWAY_TOKEN: z.string().trim().min(1),
});

/** Throws one error that names every missing or invalid setting, and quotes no value. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Record<string, string | undefined>,
): Settings {
  const result = schema.safeParse(environment);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ path, message }) =>
    environment[String(path[0])] ? `${path.join('.')}: ${message}` : `${String(path[0])}: is missing`,
  );
  throw new Error(`Invalid settings.\n${[...new Set(problems)].join('\n')}`);
}
