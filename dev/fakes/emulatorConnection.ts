import type { FirebaseConnection } from '@oriole/client/core';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { BuildSettings } from '@/services/buildSettings';
import { getStackPorts, LOOPBACK_HOST } from '../stackAddresses';

export const emulatorHost: string = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST;
export const stackPorts = getStackPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0));

export const DEV_URLS: BuildSettings['urls'] = {
  webAppUrl: `http://${emulatorHost}:${stackPorts.web}`,
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};

export function connectEmulators(firebase: FirebaseConnection): FirebaseConnection {
  connectAuthEmulator(firebase.auth, `http://${emulatorHost}:${stackPorts.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, emulatorHost, stackPorts.firestore);
  connectFunctionsEmulator(firebase.functions, emulatorHost, stackPorts.functions);
  return firebase;
}
