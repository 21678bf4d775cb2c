import { tokens } from '@oriole/client/design';
import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { Divider } from '../foundation/Divider';
import { Footer } from './Footer';
import { useBottomEdge } from './useBottomEdge';

/** Keeps the error message below a focused input visible too. */
const FOCUSED_INPUT_MARGIN = 48;

interface ScreenBodyProps {
  /** Stays above the content. */
  header: ReactNode;
  children: ReactNode;
  footer: ReactNode;
  isScrollLocked: boolean;
  contentClassName: string;
}

/** Scrolls the focused input into view, and lifts the footer above the keyboard. */
export function ScrollingBody({
  header,
  children,
  footer,
  isScrollLocked,
  contentClassName,
}: ScreenBodyProps): ReactElement {
  const { bottomInset, tabBarHeight } = useBottomEdge();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <>
      {header}
      <Divider className={isScrolled ? 'opacity-100' : 'opacity-0'} />
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight - bottomInset : 0) + FOCUSED_INPUT_MARGIN}
        scrollEnabled={!isScrollLocked}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: tokens.spacing.lg + (footer ? 0 : bottomInset) }}
      >
        <View className={clsx('grow', contentClassName)}>{children}</View>
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottomInset + tabBarHeight }}>
          <Footer
            bottomInset={bottomInset}
            isRaised={contentHeight > viewportHeight + 1}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}

/** Shrinks above the keyboard. The content brings its own scrolling, such as a list. */
export function FixedBody({ header, children, footer, contentClassName }: ScreenBodyProps): ReactElement {
  const { bottomInset } = useBottomEdge();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={{ flex: 1 }}>
      {header}
      <View className={clsx('flex-1', contentClassName)}>{children}</View>
      {footer ? <Footer bottomInset={bottomInset}>{footer}</Footer> : <View style={{ height: bottomInset }} />}
    </KeyboardAvoidingView>
  );
}
