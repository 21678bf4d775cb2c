export const shell = {
  console: {
    name: 'Operations',
    signOut: 'Sign out',
    city: 'City: {{name}}',
  },
  pages: {
    board: 'Live board',
    orders: 'Orders',
    drivers: 'Drivers',
    support: 'Support',
    payments: 'Payments',
    prices: 'Vehicles & prices',
    promos: 'Promo codes',
    overview: 'Overview',
    audit: 'Audit log',
  },
  search: {
    label: 'Search order, phone or plate',
    hint: 'Type at least 3 characters of an order number or a plate, or a whole phone number.',
    searching: 'Searching…',
    noResults: 'Nothing found. For a phone number from another city, start with + and its country code.',
  },
  columns: {
    order: 'Order',
    route: 'Route',
    status: 'Status',
    vehicle: 'Vehicle',
    amount: 'Amount',
    rating: 'Rating',
    actions: 'Actions',
  },
  fields: {
    amount: 'Enter an amount, such as 12 or 12.50.',
    positiveAmount: 'Enter an amount above 0.',
    integer: 'Enter a whole number from {{min}} to {{max}}.',
    reasonLabel: 'Reason',
    reason: 'Give a reason.',
  },
  people: {
    deleted: 'Deleted account',
    unnamed: 'No name yet',
    roles: {
      customer: 'Customer',
      driver: 'Driver',
      staff: 'Staff',
    },
  },
  units: {
    seconds: '{{seconds}} s',
  },
};
