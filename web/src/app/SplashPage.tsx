import type { ReactElement } from 'react';
import { Artwork } from '../components/delivery/Artwork';
import { SkeletonGroup } from '../components/feedback/Skeleton';

export function SplashPage(): ReactElement {
  return (
    <SkeletonGroup className="flex h-dvh items-center justify-center">
      <Artwork name="logo-mark" className="size-16 animate-pulse" />
    </SkeletonGroup>
  );
}
