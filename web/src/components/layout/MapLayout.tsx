import type { ReactElement, ReactNode } from 'react';
import { Skeleton, SkeletonList } from '../feedback/Skeleton';

interface MapLayoutProps {
  /** The panel's content: usually a `PanelBody` and a `PanelFooter`. */
  children: ReactNode;
  /** Fills the remaining space. */
  map: ReactNode;
}

/** A panel beside a map. In a narrow window the map goes on top and the page scrolls. */
export function MapLayout({ children, map }: MapLayoutProps): ReactElement {
  return (
    <div className="flex flex-1 flex-col-reverse lg:min-h-0 lg:flex-row">
      <div className="z-10 flex flex-1 flex-col bg-background lg:w-booking-panel lg:flex-none lg:shadow-panel">
        {children}
      </div>
      <div className="relative h-72 lg:h-auto lg:flex-1">{map}</div>
    </div>
  );
}

export function PanelBody({ children }: { children: ReactNode }): ReactElement {
  return <div className="relative min-h-0 flex-1 space-y-4 px-desktop-gutter py-4 lg:overflow-y-auto">{children}</div>;
}

export function PanelFooter({ children }: { children: ReactNode }): ReactElement {
  return (
    <div className="sticky bottom-0 z-10 space-y-3 bg-background px-desktop-gutter py-4 shadow-footer">{children}</div>
  );
}

export function MapLayoutSkeleton(): ReactElement {
  return (
    <MapLayout map={<Skeleton className="size-full !rounded-none" />}>
      <PanelBody>
        <Skeleton className="h-8 w-3/5" />
        <Skeleton className="h-24" />
        <SkeletonList />
      </PanelBody>
    </MapLayout>
  );
}
