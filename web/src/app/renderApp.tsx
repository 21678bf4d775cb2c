import '@fontsource-variable/inter';
import '../styles.css';
import { createTranslator } from '@oriole/client/locales';
import { resolveLanguage } from '@oriole/domain';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { createBrowserRouter, type RouteObject } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { addWebTranslations } from '../locales';
import { CrashPage } from './CrashPage';
import { ServicesContext, type WebServices } from './services';
import { SplashPage } from './SplashPage';

function createRoutes(services: WebServices): RouteObject[] {
  const sharedTrackingRoute: RouteObject = {
    path: 'track/:token',
    lazy: async () => ({ Component: (await import('../recipient/SharedTrackingPage')).SharedTrackingPage }),
  };
  const accountRoute: RouteObject = {
    path: '*',
    lazy: async () => {
      const [{ AccountApp }, { createWebClient }, firebase] = await Promise.all([
        import('./AccountApp'),
        import('./createWebClient'),
        services.loadFirebaseConnection(),
      ]);
      return { element: <AccountApp client={createWebClient(firebase)} /> };
    },
  };
  return [{ ErrorBoundary: CrashPage, HydrateFallback: SplashPage, children: [sharedTrackingRoute, accountRoute] }];
}

export function renderApp(services: WebServices): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('index.html has no element with the id "root"');
  }
  // For the pages outside AccountApp, whose client has a translator of its own.
  const translator = createTranslator(resolveLanguage(navigator.language));
  addWebTranslations(translator);

  createRoot(container).render(
    <StrictMode>
      <ServicesContext value={services}>
        <I18nextProvider i18n={translator}>
          <RouterProvider router={createBrowserRouter(createRoutes(services))} />
        </I18nextProvider>
      </ServicesContext>
    </StrictMode>,
  );
}
