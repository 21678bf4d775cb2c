import { getStackPorts } from '../stackAddresses';

export const EMULATOR_HOST = window.location.hostname;
export const EMULATOR_PORTS = getStackPorts(Number(import.meta.env.VITE_PORT_OFFSET ?? 0));
