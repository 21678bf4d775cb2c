import { registerRootComponent } from 'expo';
import type { Services } from '@/services';
import { App } from './App';

export function registerApp(services: Services): void {
  registerRootComponent(() => <App services={services} />);
}
