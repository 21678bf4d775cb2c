import { useIsShortWindow } from './useIsShortWindow';

const SHORT_WINDOW_ARTWORK_WIDTH = 96;

/** The `artworkWidth` of an EmptyState with content below its message. Undefined keeps the default. */
export function useArtworkWidth(): number | undefined {
  return useIsShortWindow() ? SHORT_WINDOW_ARTWORK_WIDTH : undefined;
}
