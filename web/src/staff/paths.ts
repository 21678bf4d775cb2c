export const ORDER_PARAM = 'order';
export const REQUEST_PARAM = 'request';

export const staffPaths = {
  board: '/staff',
  orders: '/staff/orders',
  drivers: '/staff/drivers',
  driver: (driverId: string): string => `/staff/drivers/${driverId}`,
  support: '/staff/support',
  supportRequest: (requestId: string): string => `/staff/support?${REQUEST_PARAM}=${requestId}`,
  payments: '/staff/payments',
  prices: '/staff/prices',
  promos: '/staff/promos',
  overview: '/staff/overview',
  audit: '/staff/audit',
} as const;
