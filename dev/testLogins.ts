import type { Role } from '@oriole/domain';

// The preview and the web app import this file, so it uses no Node module.

export interface TestLogin {
  role: Role;
  phone: string;
  name: string;
}

/** `npm run dev` seeds these accounts. Their codes are random like any other, and arrive in the SMS inbox. */
export const TEST_LOGINS: readonly TestLogin[] = [
  { role: 'customer', phone: '+6581230001', name: 'Mei Ling Tan' },
  { role: 'driver', phone: '+6581230002', name: 'Rahim Ismail' },
  { role: 'staff', phone: '+6581230003', name: 'Priya Nair' },
];
