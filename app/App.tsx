import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { RootNavigator } from '@/routes/RootNavigator';
import type { Services } from '@/services';
import { AppProviders } from './AppProviders';
import { CrashScreen } from './CrashScreen';
import { useConnectionHints } from './useConnectionHints';

export function App({ services }: { services: Services }): ReactElement {
  useConnectionHints(services);
  return (
    <AppProviders services={services}>
      <ErrorBoundary FallbackComponent={CrashScreen} onError={() => services.splashScreen.hide()}>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
