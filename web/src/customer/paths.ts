export const paths = {
  book: '/book',
  bookingOptions: '/book/options',
  bookingConfirm: '/book/confirm',
  orders: '/orders',
  order: (orderId: string): string => `/orders/${orderId}`,
  receipt: (orderId: string): string => `/orders/${orderId}/receipt`,
  wallet: '/wallet',
  help: '/help',
  orderHelp: (orderId: string): string => `/help?orderId=${orderId}`,
  supportRequest: (requestId: string): string => `/help?requestId=${requestId}`,
};
