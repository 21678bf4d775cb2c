import { colors } from '@oriole/client/design';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { SurfaceProvider, type Surface } from '../foundation/surface';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Header, type HeaderProps } from './Header';
import { FixedBody, ScrollingBody } from './ScreenBody';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  surface?: Surface;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Turn it off when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Suspends scrolling while the content handles a vertical drag, such as a signature stroke. */
  isScrollLocked?: boolean;
  isPadded?: boolean;
  hasOfflineBanner?: boolean;
  contentClassName?: string;
}

export function Screen({
  children,
  surface = 'light',
  footer,
  isScrollable = true,
  isScrollLocked = false,
  isPadded = true,
  hasOfflineBanner = true,
  contentClassName,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const Body = isScrollable ? ScrollingBody : FixedBody;
  const hasHeader = Object.values(headerProps).some(Boolean);
  const header = (
    <View style={{ paddingTop: insets.top }}>
      {hasHeader && <Header {...headerProps} />}
      {hasOfflineBanner && <OfflineBanner className="mx-gutter mb-2" />}
    </View>
  );

  return (
    <SurfaceProvider value={surface}>
      <FocusedStatusBar surface={surface} />
      <View className="flex-1" style={{ backgroundColor: colors[surface].background }}>
        <Body
          header={header}
          footer={footer}
          isScrollLocked={isScrollLocked}
          contentClassName={clsx('pt-1', isPadded && 'px-gutter', contentClassName)}
        >
          {children}
        </Body>
      </View>
    </SurfaceProvider>
  );
}
