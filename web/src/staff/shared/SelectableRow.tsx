import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

interface SelectableRowProps {
  isSelected: boolean;
  onSelect: () => void;
  children: ReactNode;
}

/** A row of a list whose selected item opens beside it. */
export function SelectableRow({ isSelected, onSelect, children }: SelectableRowProps): ReactElement {
  return (
    <button
      type="button"
      aria-current={isSelected}
      onClick={onSelect}
      className={clsx(
        'block w-full space-y-1 border-b py-3 px-4 text-left !-outline-offset-2',
        isSelected ? 'bg-surface-selected shadow-[inset_3px_0] shadow-brand' : 'hover:bg-surface',
      )}
    >
      {children}
    </button>
  );
}
