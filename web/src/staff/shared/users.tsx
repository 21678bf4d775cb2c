import { useLiveDocument } from '@oriole/client/core';
import { collectionPaths, formatInternationalPhone, type User } from '@oriole/domain';
import type { ReactElement } from 'react';
import { Avatar, Skeleton } from '../../components';
import { useStaffTranslate, type StaffTranslate } from '../locales';

/** Undefined while it loads. */
export function useUser(userId: string | null): User | null | undefined {
  return useLiveDocument<User>(userId && `${collectionPaths.users}/${userId}`).data;
}

function getUserName(user: User | null, t: StaffTranslate): string {
  return user?.status === 'active' ? user.name || t('staff:people.unnamed') : t('staff:people.deleted');
}

/** Empty while it loads. */
export function useUserName(userId: string | null): string {
  const t = useStaffTranslate();
  const user = useUser(userId);
  return user === undefined ? '' : getUserName(user, t);
}

export function UserName({ userId }: { userId: string }): string {
  return useUserName(userId);
}

export function UserSummary({ userId }: { userId: string }): ReactElement {
  const t = useStaffTranslate();
  const user = useUser(userId);
  if (user === undefined) {
    return <Skeleton className="h-10 w-44" />;
  }
  return (
    <span className="flex items-center gap-3">
      <Avatar name={user?.name || '?'} />
      <span className="min-w-0 max-w-64">
        <span className="block truncate font-semibold">{getUserName(user, t)}</span>
        <span className="block text-caption tabular-nums text-secondary">
          {formatInternationalPhone(user?.phone ?? '')}
        </span>
      </span>
    </span>
  );
}

export const TEXT_LINK_CLASSES =
  'whitespace-nowrap font-semibold underline decoration-connector underline-offset-4 hover:decoration-foreground';

export function PhoneLink({ phone }: { phone: string | undefined }): ReactElement | null {
  return phone ? (
    <a href={`tel:${phone}`} className={TEXT_LINK_CLASSES}>
      {formatInternationalPhone(phone)}
    </a>
  ) : null;
}
