import { colors, tokens } from '@oriole/client/design';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSurface } from '../foundation/surface';

interface FooterProps extends Pick<ViewProps, 'onLayout'> {
  children: ReactNode;
  bottomInset: number;
  /** Set while content continues beneath the footer. */
  isRaised?: boolean;
}

export function Footer({ children, bottomInset, isRaised = false, onLayout }: FooterProps): ReactElement {
  const backgroundColor = colors[useSurface()].background;
  return (
    <View
      onLayout={onLayout}
      className="gap-2 px-gutter pt-3"
      style={{
        backgroundColor,
        paddingBottom: bottomInset + tokens.spacing.md,
        boxShadow: isRaised ? tokens.shadow.footer : undefined,
      }}
    >
      {children}
    </View>
  );
}
