import { FUNCTIONS_REGION } from '@oriole/domain';

// The phone, the preview and the web app import this file, so it uses no Node module.

export const DEV_PROJECT_ID = 'demo-oriole';
export const LOOPBACK_HOST = '127.0.0.1';

/** The emulators accept any key. */
export const DEV_FIREBASE_OPTIONS = { projectId: DEV_PROJECT_ID, apiKey: 'demo-api-key', appId: 'demo-app' };

// The last two digits differ, so that stacks whose offsets are multiples of 100 never share a port.
const BASE_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  phone: 8081,
  preview: 8082,
  web: 5173,
  hub: 4410,
  logging: 4420,
  eventarc: 4430,
  tasks: 4440,
  firestoreWebSocket: 4450,
  inspector: 4470,
};

export type StackPorts = typeof BASE_PORTS;

export function getStackPorts(portOffset: number): StackPorts {
  const entries = Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]);
  return Object.fromEntries(entries) as StackPorts;
}

export function getFunctionUrl(host: string, ports: StackPorts, functionName: string): string {
  return `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}

export interface InboxMessage {
  phone: string;
  text: string;
  /** The sign-in code in `text`, or null for another kind of message. */
  code: string | null;
  /** Real time, which orders the messages whatever the dev clock does. */
  sentAt: number;
}

/** Returns the latest text messages of the dev SMS inbox, newest first. */
export async function fetchInboxMessages(host: string, ports: StackPorts): Promise<InboxMessage[]> {
  const response = await fetch(getFunctionUrl(host, ports, 'devSmsInbox'));
  if (!response.ok) {
    throw new Error(`devSmsInbox returned status ${response.status}`);
  }
  return (await response.json()) as InboxMessage[];
}
