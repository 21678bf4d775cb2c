import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateTimePickerProps, MapMarkerProps, MapViewProps } from '@/services';

/** Keeps its props on the host view, where a test can read them and fire `centerChange`. */
export function FakeMapView(props: MapViewProps): ReactElement {
  return <View testID="map" {...props} />;
}

export function FakeMapMarker({ id, coordinate: { lat, lng }, children }: MapMarkerProps): ReactElement {
  return (
    <View testID={id === 'vehicle' ? 'map-vehicle' : `map-marker-${id}`} accessibilityValue={{ text: `${lat},${lng}` }}>
      {children}
    </View>
  );
}

/** Keeps its props on the host view, where a test can read them and fire `change`. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return <View testID="date-time-picker" {...props} />;
}
