import type { FirebaseOptions } from 'firebase/app';
import { z } from 'zod';
import type { AppSettings } from './types';

const requiredTextSchema = z.string().trim().min(1);
const httpsUrlSchema = z.url({ protocol: /^https$/ });

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredTextSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredTextSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredTextSchema,
  EXPO_PUBLIC_WEB_APP_URL: httpsUrlSchema,
  EXPO_PUBLIC_TERMS_URL: httpsUrlSchema,
  EXPO_PUBLIC_PRIVACY_URL: httpsUrlSchema,
});

export type BuildEnvironment = Record<keyof z.infer<typeof environmentSchema>, string | undefined>;

export interface BuildSettings {
  firebaseOptions: FirebaseOptions;
  urls: Omit<AppSettings, 'version'>;
}

/** Throws an error that names every missing or invalid variable. */
export function parseBuildSettings(environment: BuildEnvironment): BuildSettings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new Error(`Invalid build settings; see .env.example:\n${z.prettifyError(error)}`);
  }
  return {
    firebaseOptions: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: data.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    urls: {
      webAppUrl: data.EXPO_PUBLIC_WEB_APP_URL.replace(/\/+$/, ''),
      termsUrl: data.EXPO_PUBLIC_TERMS_URL,
      privacyUrl: data.EXPO_PUBLIC_PRIVACY_URL,
    },
  };
}
