import type { ReactElement } from 'react';

/** Sets the title of the browser tab. Render one at a time. */
export function PageTitle({ title }: { title: string }): ReactElement {
  return <title>{`${title} · Oriole`}</title>;
}
