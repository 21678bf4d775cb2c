import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Provider as StoreProvider } from 'react-redux';
import { ClientContext, createPersistOptions, sessionSlice, useClient, useCurrentUser, type Client } from '../core';

/** Follows the Firebase session once the stored cache is loaded, so that no screen renders without it. */
function SessionObserver(): null {
  const { auth, connection, queryClient, store, translator } = useClient();
  const isRestoringCache = useIsRestoring();
  const language = useCurrentUser().data?.language;

  useEffect(() => {
    void connection.start();
    return () => connection.stop();
  }, [connection]);

  useEffect(() => {
    if (isRestoringCache) {
      return undefined;
    }
    return onAuthStateChanged(auth, (user) => {
      if (user) {
        store.dispatch(sessionSlice.actions.signedIn(user.uid));
      } else {
        store.dispatch(sessionSlice.actions.signedOut());
        queryClient.clear();
      }
    });
  }, [auth, isRestoringCache, queryClient, store]);

  useEffect(() => {
    if (language) {
      void translator.changeLanguage(language);
    }
  }, [language, translator]);

  return null;
}

export function ClientProvider({ client, children }: { client: Client; children: ReactNode }): ReactElement {
  const persistOptions = useMemo(() => createPersistOptions(client.storage), [client]);

  return (
    <ClientContext value={client}>
      <StoreProvider store={client.store}>
        <PersistQueryClientProvider client={client.queryClient} persistOptions={persistOptions}>
          <I18nextProvider i18n={client.translator}>
            <SessionObserver />
            {children}
          </I18nextProvider>
        </PersistQueryClientProvider>
      </StoreProvider>
    </ClientContext>
  );
}
