import { useIsTextLarge } from '@/components';

/** For the children of a wrapping row: equal columns, or one below the other when the text is large. */
export function useColumnClass(): string {
  return useIsTextLarge() ? 'w-full' : 'flex-1';
}
