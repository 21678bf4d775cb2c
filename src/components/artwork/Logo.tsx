import Mark from '@oriole/client/assets/artwork/logo-mark.svg';
import type { ReactElement } from 'react';

export function LogoMark({ size = 40 }: { size?: number }): ReactElement {
  return <Mark aria-hidden width={size} height={size} />;
}
