import { useGlidingPose } from '@oriole/client/map';
import type { Coordinate, VehicleClass } from '@oriole/domain';
import { Marker, type MarkerProps } from '@vis.gl/react-maplibre';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { getArtworkUrl } from '../delivery/Artwork';
import { StopBadge, type StopIdentity } from '../delivery/StopList';
import { useMediaQuery } from '../layout/useMediaQuery';

interface MapMarkerProps extends Pick<MarkerProps, 'anchor' | 'offset'> {
  coordinate: Coordinate;
  /** Markers with a higher value cover the others. */
  zIndex?: number;
  children: ReactNode;
}

/** An element at a coordinate. Use `PointLayer` for more than a few dozen. */
export function MapMarker({ coordinate, zIndex = 1, children, ...markerProps }: MapMarkerProps): ReactElement {
  return (
    <Marker
      latitude={coordinate.lat}
      longitude={coordinate.lng}
      style={{ zIndex, pointerEvents: 'none' }}
      {...markerProps}
    >
      {children}
    </Marker>
  );
}

interface CalloutProps {
  text: string;
  tone?: 'neutral' | 'error';
  position?: 'above' | 'below';
}

function Callout({ text, tone = 'neutral', position = 'above' }: CalloutProps): ReactElement {
  return (
    <span
      className={clsx(
        'absolute left-1/2 flex w-0 justify-center',
        position === 'above' ? 'bottom-full mb-1.5' : 'top-full mt-1.5',
      )}
    >
      <span
        className={clsx(
          'max-w-48 shrink-0 truncate rounded-callout px-2.5 py-1.5 text-caption font-semibold shadow-callout',
          tone === 'error' ? 'bg-error text-inverse' : 'bg-background',
        )}
      >
        {text}
      </span>
    </span>
  );
}

/** A pin whose tip is the bottom centre of the element. */
export function StopPin({ children }: { children: ReactNode }): ReactElement {
  return (
    <span className="flex flex-col items-center">
      <span className="flex size-8 items-center justify-center rounded-pill border-2 border-foreground bg-brand text-body font-bold shadow-callout">
        {children}
      </span>
      <span className="h-1.5 w-0.5 bg-foreground" />
      <span className="-mb-1 size-2.5 rounded-pill border-2 border-foreground bg-background" />
    </span>
  );
}

interface StopMarkerProps {
  coordinate: Coordinate;
  stop: StopIdentity;
  callout?: string;
}

export function StopMarker({ coordinate, stop, callout }: StopMarkerProps): ReactElement {
  const isPin = stop.kind === 'dropoff' && stop.status !== 'done' && stop.status !== 'failed';
  const baseZIndex = isPin ? 2 : 1;
  return (
    <MapMarker
      key={String(isPin)}
      coordinate={coordinate}
      anchor={isPin ? 'bottom' : 'center'}
      zIndex={callout ? 3 : baseZIndex}
    >
      {isPin ? (
        <StopPin>{stop.seq}</StopPin>
      ) : (
        <StopBadge stop={stop} className="box-content border-2 border-background p-0.5 shadow-callout" />
      )}
      {callout && <Callout text={callout} position={isPin ? 'above' : 'below'} />}
    </MapMarker>
  );
}

/** Rings that spread from the pickup while drivers are being asked. */
export function PulseMarker({ coordinate }: { coordinate: Coordinate }): ReactElement {
  return (
    <MapMarker coordinate={coordinate} zIndex={0}>
      <span className="flex size-64 items-center justify-center rounded-pill border border-brand/60 bg-brand/15">
        <span className="absolute size-32 animate-ping rounded-pill bg-brand/50 [animation-duration:2.4s]" />
        <span className="size-32 rounded-pill border border-brand/60 bg-brand/25" />
      </span>
    </MapMarker>
  );
}

interface VehicleMarkerProps {
  coordinate: Coordinate;
  headingDeg: number | null;
  vehicleClass: VehicleClass;
  label: string;
  callout?: string;
  calloutTone?: CalloutProps['tone'];
}

/** Glides to each new coordinate. */
export function VehicleMarker({
  coordinate,
  headingDeg,
  vehicleClass,
  label,
  callout,
  calloutTone,
}: VehicleMarkerProps): ReactElement {
  const isAnimated = !useMediaQuery('(prefers-reduced-motion: reduce)');
  const pose = useGlidingPose(coordinate, headingDeg, isAnimated);
  return (
    <MapMarker coordinate={pose} zIndex={4}>
      <img
        src={getArtworkUrl(`marker-${vehicleClass}`)}
        alt={label}
        className="size-12"
        style={{ rotate: `${pose.headingDeg}deg` }}
      />
      {callout && <Callout text={callout} tone={calloutTone} />}
    </MapMarker>
  );
}
