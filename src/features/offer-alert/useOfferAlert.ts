import { useEffect } from 'react';
import { useServices } from '@/services';
import type { NotificationText } from '@/services/driver';

/** Rings while `isRinging` and the component is mounted. */
export function useOfferAlert(isRinging: boolean, { title, body }: NotificationText): void {
  const { offerAlert } = useServices().driver;
  useEffect(() => (isRinging ? offerAlert.start({ title, body }) : undefined), [isRinging, offerAlert, title, body]);
}
