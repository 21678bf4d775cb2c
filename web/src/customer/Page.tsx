import type { ReactElement, ReactNode } from 'react';
import { PageTitle } from '../components';

/** A centred page under the top bar. */
export function Page({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <div className="mx-auto flex w-full max-w-6xl flex-1 flex-col px-desktop-gutter py-8">
      <PageTitle title={title} />
      <h1 className="mb-5 text-display">{title}</h1>
      {children}
    </div>
  );
}
