import * as logger from 'firebase-functions/logger';

const JSON_WEB_TOKEN_PATTERN = /eyJ[\w-]*\.[\w-]*\.[\w-]*/g;
// Six digits cover a sign-in code and every phone number, with or without separators.
const DIGIT_RUN_PATTERN = /(?<![\w-])\+?\d(?:[ -]?\d){5,}(?![\w-])/g;

/** Removes tokens, sign-in codes and phone numbers, which a library may quote in its error message. */
export function redactSensitiveText(text: string): string {
  return text.replace(JSON_WEB_TOKEN_PATTERN, '[token]').replace(DIGIT_RUN_PATTERN, '[number]');
}

/** Logs an unexpected error with its stack. `fields` must hold ids only, never request input. */
export function logError(message: string, error: unknown, fields: Record<string, string | number | null> = {}): void {
  const description = error instanceof Error ? (error.stack ?? error.message) : String(error);
  logger.write({ severity: 'ERROR', message: `${message}: ${redactSensitiveText(description)}`, ...fields });
}
