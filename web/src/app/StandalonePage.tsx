import type { ReactElement, ReactNode } from 'react';
import { Logo } from '../components/delivery/Artwork';
import { PageTitle } from '../components/layout/PageTitle';

/** A page with no navigation, for one message. */
export function StandalonePage({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <div className="flex min-h-dvh flex-col">
      <PageTitle title={title} />
      <header className="flex h-top-bar items-center border-b px-gutter sm:px-desktop-gutter">
        <Logo />
      </header>
      <main className="flex flex-1 pb-top-bar">{children}</main>
    </div>
  );
}
