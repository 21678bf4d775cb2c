import { Menu as HeadlessMenu, MenuButton, MenuItem, MenuItems } from '@headlessui/react';
import { clsx } from 'clsx';
import { checkmark } from 'ionicons/icons';
import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconSource } from './Icon';

export const POPUP_CLASSES =
  'z-50 rounded-card border bg-background p-1.5 text-foreground shadow-floating outline-none';

interface MenuProps {
  /** The accessible name, needed when `trigger` has no text. */
  label?: string;
  trigger: ReactNode;
  triggerClassName?: string;
  /** `MenuAction` elements, and any static content. */
  children: ReactNode;
}

export function Menu({ label, trigger, triggerClassName, children }: MenuProps): ReactElement {
  return (
    <HeadlessMenu>
      <MenuButton
        aria-label={label}
        className={clsx('inline-flex items-center gap-2 rounded-pill font-semibold transition', triggerClassName)}
      >
        {trigger}
      </MenuButton>
      <MenuItems
        modal={false}
        anchor={{ to: 'bottom end', gap: 8, padding: 8 }}
        className={clsx(POPUP_CLASSES, 'min-w-56')}
      >
        {children}
      </MenuItems>
    </HeadlessMenu>
  );
}

interface MenuActionProps {
  icon?: IconSource;
  isSelected?: boolean;
  onSelect: () => void;
  children: ReactNode;
}

export function MenuAction({ icon, isSelected = false, onSelect, children }: MenuActionProps): ReactElement {
  return (
    <MenuItem>
      <button
        type="button"
        aria-current={isSelected}
        onClick={onSelect}
        className="flex min-h-chip w-full items-center gap-3 rounded-inset px-3 text-left font-medium data-[focus]:bg-banner"
      >
        {icon && <Icon icon={icon} className="text-secondary" />}
        <span className="flex-1">{children}</span>
        {isSelected && <Icon icon={checkmark} size="sm" />}
      </button>
    </MenuItem>
  );
}
