import { z } from 'zod';

const settingsSchema = z.object({
  VITE_FIREBASE_API_KEY: z.string().min(1),
  VITE_FIREBASE_PROJECT_ID: z.string().min(1),
  VITE_FIREBASE_APP_ID: z.string().min(1),
  VITE_TERMS_URL: z.httpUrl(),
  VITE_PRIVACY_URL: z.httpUrl(),
});

export type WebSettings = z.infer<typeof settingsSchema>;

/** Throws an error that names each missing or invalid variable. The build calls it too. */
export function parseWebSettings(environment: unknown): WebSettings {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`the web app's settings are invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
