import { createHmac } from 'node:crypto';
import type { ServerContext } from './serverContext';

/** HMAC-SHA256 in hex. The key prevents a reader of the database from trying every phone number or code. */
export function hashWithSecret({ hashSecret }: Pick<ServerContext, 'hashSecret'>, text: string): string {
  return createHmac('sha256', hashSecret).update(text).digest('hex');
}

/** Identifies a phone number across accounts without storing it. */
export function hashPhone(context: Pick<ServerContext, 'hashSecret'>, e164Phone: string): string {
  return hashWithSecret(context, `phone:${e164Phone}`);
}
