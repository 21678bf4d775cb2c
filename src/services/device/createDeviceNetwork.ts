import NetInfo from '@react-native-community/netinfo';
import type { NetworkService } from '../types';

export function createDeviceNetwork(): NetworkService {
  // NetInfo would poll a Google server. ConnectionMonitor tests reachability against our own.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
