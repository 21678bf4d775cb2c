import { tokens } from '@oriole/client/design';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { SurfaceProvider } from '../foundation/surface';

const [START_COLOR = '', END_COLOR = ''] = tokens.gradient.balanceCard.colors;

/** The charcoal card behind a headline amount. It clips its content, and adds no padding. */
export function GradientCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <LinearGradient
      colors={[START_COLOR, END_COLOR]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: tokens.radius.balanceCard, overflow: 'hidden' }}
    >
      <SurfaceProvider value="dark">{children}</SurfaceProvider>
    </LinearGradient>
  );
}
