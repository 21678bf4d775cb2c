import { useDeletionResult } from '@oriole/client/account';
import { useCurrentUser, useSession, type Client } from '@oriole/client/core';
import { ClientProvider } from '@oriole/client/provider';
import type { User } from '@oriole/domain';
import { lazy, Suspense, type ReactElement } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { DeletedAccountPage } from '../auth/DeletedAccountPage';
import { DriverAccountPage } from '../auth/DriverAccountPage';
import { NamePage } from '../auth/NamePage';
import { SignInPage } from '../auth/SignInPage';
import { ErrorState, Toaster } from '../components';
import { SplashPage } from './SplashPage';

const CustomerApp = lazy(async () => ({ default: (await import('../customer/CustomerApp')).CustomerApp }));
const StaffConsole = lazy(async () => ({ default: (await import('../staff')).StaffConsole }));

function RoleRoutes({ role }: Pick<User, 'role'>): ReactElement {
  switch (role) {
    case null:
      return <NamePage />;
    case 'customer':
      return <CustomerApp />;
    case 'driver':
      return <DriverAccountPage />;
    case 'staff':
      return (
        <Routes>
          <Route path="staff/*" element={<StaffConsole />} />
          <Route path="*" element={<Navigate to="/staff" replace />} />
        </Routes>
      );
  }
}

/** Sign-in is shown at the requested address, so a link opens its page afterwards. */
function SessionRoutes(): ReactElement {
  const { status } = useSession();
  const { data: user, error, refetch } = useCurrentUser();
  const deletion = useDeletionResult();

  if (status === 'signed_out') {
    return <SignInPage />;
  }
  if (deletion) {
    return <DeletedAccountPage settlementReference={deletion.settlementReference} />;
  }
  if (user !== undefined) {
    return user?.status === 'active' ? (
      <RoleRoutes role={user.role} />
    ) : (
      <DeletedAccountPage settlementReference={null} />
    );
  }
  if (error) {
    return (
      <main className="flex h-dvh">
        <ErrorState error={error} onRetry={refetch} />
      </main>
    );
  }
  return <SplashPage />;
}

/** Every page that needs an account. */
export function AccountApp({ client }: { client: Client }): ReactElement {
  return (
    <ClientProvider client={client}>
      <Suspense fallback={<SplashPage />}>
        <SessionRoutes />
      </Suspense>
      <Toaster />
    </ClientProvider>
  );
}
