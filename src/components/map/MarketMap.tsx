import { useLanguage } from '@oriole/client/formatting';
import { tokens } from '@oriole/client/design';
import { getMapAttribution, MAP_BACKGROUND_COLOR, type RouteLine } from '@oriole/client/map';
import type { Coordinate, Market } from '@oriole/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices, type MapPadding } from '@/services';
import { Text } from '../foundation/Text';
import { useMeasuredHeight } from '../layout/useMeasuredHeight';
import { resolveCameraTarget, type MapCamera } from './cameraTarget';
import type { MapMarker } from './markers';
import { VehicleMarker, type MapVehicle } from './VehicleMarker';

const NO_LINES: readonly RouteLine[] = [];

interface MarketMapProps {
  market: Market;
  camera: MapCamera;
  /** The edges that other views cover. The camera centres and fits within the rest. */
  padding?: Partial<MapPadding>;
  lines?: readonly RouteLine[];
  /** Later markers are drawn above earlier ones. */
  markers?: readonly MapMarker[];
  vehicle?: MapVehicle | null;
  isInteractive?: boolean;
  /** Called when the user has finished moving the map. */
  onCenterChange?: (center: Coordinate) => void;
  accessibilityLabel?: string;
}

/** Fills its parent. */
export function MarketMap({
  market,
  camera,
  padding,
  lines = NO_LINES,
  markers = [],
  vehicle,
  isInteractive = true,
  onCenterChange,
  accessibilityLabel,
}: MarketMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView, MapMarker: Marker } = useServices();
  const language = useLanguage();
  const isMotionReduced = useReducedMotion();
  const [height, measureHeight] = useMeasuredHeight(useWindowDimensions().height);
  const insets = { top: 0, right: 0, bottom: 0, left: 0, ...padding };
  const hasPins = markers.some(({ anchor }) => anchor === 'bottom');
  const vehicleZIndex = markers.length + 1;

  return (
    <View
      onLayout={measureHeight}
      className="absolute inset-0 overflow-hidden"
      style={{ backgroundColor: MAP_BACKGROUND_COLOR }}
    >
      <MapView
        key={market.id}
        market={market}
        language={language}
        camera={resolveCameraTarget(camera, {
          market,
          lines,
          hasPins,
          visibleHeight: height - insets.top - insets.bottom,
        })}
        padding={insets}
        lines={lines}
        isInteractive={isInteractive}
        isAnimated={!isMotionReduced}
        onCenterChange={onCenterChange}
        accessibilityLabel={accessibilityLabel ?? t('common.map')}
      >
        {markers.map(({ element, hasCallout, ...marker }, index) => (
          <Marker key={marker.id} zIndex={hasCallout ? vehicleZIndex + 1 : index + 1} {...marker}>
            {element}
          </Marker>
        ))}
        {vehicle && <VehicleMarker {...vehicle} zIndex={vehicleZIndex} />}
      </MapView>
      <View
        pointerEvents="none"
        className="absolute left-3 max-w-[76%] rounded-plate bg-background/80 px-1.5"
        style={{ bottom: insets.bottom + tokens.spacing.xs }}
      >
        <Text variant="caption" tone="secondary" allowFontScaling={false}>
          {getMapAttribution(market)}
        </Text>
      </View>
    </View>
  );
}
