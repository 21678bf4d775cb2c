import type { ReactElement, ReactNode } from 'react';
import { PageTitle } from '../components';

export const TWO_COLUMN_CLASSES = 'grid grid-cols-1 items-start gap-x-12 gap-y-8 lg:grid-cols-[26rem_minmax(0,1fr)]';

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
