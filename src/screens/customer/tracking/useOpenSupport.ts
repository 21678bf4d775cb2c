import type { Order } from '@oriole/domain';
import { useCustomerNavigation } from '@/routes/customerRouteTypes';

export function useOpenSupport({ id, reference }: Order): () => void {
  const navigation = useCustomerNavigation();
  return () => navigation.navigate('SupportThread', { orderId: id, orderReference: reference });
}
