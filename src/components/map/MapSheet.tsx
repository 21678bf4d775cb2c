import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { colors, tokens } from '@oriole/client/design';
import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useAndroidBack } from '../layout/useAndroidBack';
import { MapSheetContext, useMapSheet, type MapSheetControls } from './mapSheetContext';
import { SHEET_POSITIONS } from './sheetHeights';

export const SHEET_HANDLE_HEIGHT = 20;

const BACKGROUND_STYLE = {
  backgroundColor: colors.light.background,
  borderTopLeftRadius: tokens.radius.sheet,
  borderTopRightRadius: tokens.radius.sheet,
  boxShadow: tokens.shadow.sheet,
};

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View pointerEvents="none" style={[style, BACKGROUND_STYLE]} />;
}

/** A tap does what dragging does, for users who cannot drag. */
function SheetHandle(): ReactElement {
  const { t } = useTranslation();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const { isExpanded } = useMapSheet();

  function toggleSheet(): void {
    const isResting = Math.round(animatedIndex.get()) === SHEET_POSITIONS.resting;
    snapToIndex(isResting ? SHEET_POSITIONS.expanded : SHEET_POSITIONS.resting);
  }

  return (
    <Pressable
      role="button"
      aria-label={t('common.resizeSheet')}
      aria-expanded={isExpanded}
      hitSlop={{ top: 28 }}
      onPress={toggleSheet}
      className="items-center pt-2"
      style={{ height: SHEET_HANDLE_HEIGHT }}
    >
      <View className="rounded-pill bg-connector" style={tokens.size.sheetHandle} />
    </Pressable>
  );
}

interface MapSheetProps {
  heights: [collapsed: number, resting: number, expanded: number];
  bottomInset: number;
  /** One of `SHEET_POSITIONS`, as last reported to `onPositionChange`. */
  position: number;
  onPositionChange: (position: number) => void;
  onContentLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

export function MapSheet({
  heights: [collapsed, resting, expanded],
  bottomInset,
  position,
  onPositionChange,
  onContentLayout,
  children,
}: MapSheetProps): ReactElement {
  const snapPoints = useMemo(() => [collapsed, resting, expanded], [collapsed, resting, expanded]);
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();
  const isExpanded = position === SHEET_POSITIONS.expanded;
  const controls = useMemo(
    (): MapSheetControls => ({ scrollableRef, isExpanded, expand: () => sheetRef.current?.expand() }),
    [scrollableRef, isExpanded],
  );
  const snapToResting = useCallback(() => sheetRef.current?.snapToIndex(SHEET_POSITIONS.resting), []);

  useAndroidBack(isExpanded ? snapToResting : undefined);

  return (
    // The sheet settles at a wrong height when its container and its snap points change together, so this height is fixed.
    <View pointerEvents="box-none" className="absolute inset-x-0 bottom-0" style={{ height }}>
      <MapSheetContext value={controls}>
        <BottomSheet
          ref={sheetRef}
          // The default makes the whole sheet one accessible element, which hides its content from screen readers.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          index={SHEET_POSITIONS.resting}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          animateOnMount={false}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onChange={onPositionChange}
        >
          <BottomSheetScrollView ref={scrollableRef}>
            <View onLayout={onContentLayout} className="px-gutter" style={{ paddingBottom: bottomInset }}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </MapSheetContext>
    </View>
  );
}
