import type { ReactElement } from 'react';
import { Logo } from '../components';

export function StaffConsole(): ReactElement {
  return (
    <main className="p-desktop-gutter">
      <Logo />
    </main>
  );
}
