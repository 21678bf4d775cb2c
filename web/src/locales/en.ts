export const en = {
  navigation: {
    label: 'Main',
    skipToContent: 'Skip to content',
  },
  states: {
    view: 'View',
    notifications: 'Notifications',
    reloadImage: '{{label}} didn’t load. Try again',
  },
  map: {
    unavailable: 'The map didn’t load. You can carry on without it, or reload the page.',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    recentre: 'Reset the view',
  },
  clipboard: {
    copy: 'Copy: {{label}}',
    copied: 'Copied',
    failed: 'Your browser blocked copying. Select the text and copy it yourself.',
  },
  notFound: {
    title: 'Page not found',
    message: 'Check the address, or start a new delivery.',
  },
  orderNotFound: {
    title: 'Order not found',
    message: 'Check the link, and that you’re signed in with the number that booked it.',
    action: 'See your orders',
  },
  account: {
    driverTitle: 'Drive with the phone app',
    driverMessage: 'This number belongs to a driver account. Jobs and earnings are in the Oriole app on your phone.',
    driverRegistration:
      'This creates an account for sending goods. To drive with Oriole, sign up in the phone app instead.',
  },
  booking: {
    stepsLabel: 'Booking steps',
    steps: {
      route: 'Route',
      options: 'Options',
      confirm: 'Confirm',
    },
    stops: 'Stops',
    stopActions: 'Options for {{title}}',
    moveUp: 'Move up',
    moveDown: 'Move down',
    dragToReorder: 'Drag to reorder',
    changeAddress: 'Find another address',
    knownAddresses: 'Saved and recent',
    deliverEarliest: 'Earliest delivery',
    deliverAtSetTime: 'Deliver at a set time',
    deliveryTimeAt: 'Drop-off {{number}}: {{title}}',
    paymentMethod: 'Payment method',
  },
  import: {
    title: 'Import drop-offs',
    description: 'Add up to {{limit}} drop-offs from a spreadsheet. You’ll check them before they join your order.',
    paste: 'Paste from a spreadsheet',
    pasteHint: 'Include the header row, or keep this order: address, name, phone, note, cash amount.',
    upload: 'Or upload a CSV file',
    uploadHint: 'Drop it here or browse. UTF-8, up to 1 MB.',
    template: 'Download template',
    check: 'Check addresses',
    columns: {
      address: 'Address',
      unit: 'Unit',
      contactName: 'Name',
      contactPhone: 'Phone',
      note: 'Note',
      codAmountText: 'Cash amount',
    },
    problems: {
      too_large: 'This is larger than 1 MB. Keep only the rows for this order and try again.',
      wrong_encoding:
        'This file isn’t UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”, or copy the cells and paste them above.',
      unreadable: 'We couldn’t open this file. Close it in other programs and choose it again.',
      no_rows: 'We found no drop-offs. Add one row for each, under the header.',
      no_address_column: 'The header has no Address column. Name one column “Address”.',
      too_many_rows:
        'This has {{rowCount}} rows, and an order takes up to {{limit}} drop-offs. Split it into several orders.',
      unmatched_quote: 'Row {{rowNumber}} has a quotation mark (") without its pair. Remove it and try again.',
      extra_cells:
        'Row {{rowNumber}} has more cells than there are columns. Give every column a header, and put quotation marks around text that contains a comma.',
    },
    reviewTitle: 'Check your drop-offs',
    reviewDescription: 'Fix anything marked in red, right here in the table.',
    dropoff: 'Drop-off',
    remove: 'Remove',
    cellLabel: '{{header}}, drop-off {{number}}',
    searching: 'Looking up…',
    addressErrors: {
      missing: 'Enter an address.',
      no_match: 'No address found. Check the spelling, or try the postcode.',
    },
    uncertain: 'We aren’t sure which address this is. Choose one, or edit the text.',
    chooseCandidate: 'Choose the right address…',
    candidatesLabel: 'Matches for: {{label}}',
    ignoredColumns: 'These columns weren’t imported: {{headers}}',
    overLimit_one: 'With the drop-offs already in your order, that’s more than {{limit}}. Remove {{count}} row.',
    overLimit_other: 'With the drop-offs already in your order, that’s more than {{limit}}. Remove {{count}} rows.',
    readyCount: '{{readyCount}} of {{rowCount}} ready',
    add_one: 'Add {{count}} drop-off',
    add_other: 'Add {{count}} drop-offs',
  },
  tracking: {
    linkLabel: 'Link for drop-off {{number}}',
  },
  receipt: {
    customer: 'Customer',
    placedAt: 'Ordered',
    datePattern: 'd MMM yyyy',
    driver: 'Driver',
    print: 'Print receipt',
  },
  wallet: {
    readyToSpend: 'It’s ready to use.',
    transferDetails: 'Transfer details',
  },
  help: {
    newRequest: 'New question',
  },
  recipient: {
    stages: {
      booked: 'Booked',
      pickup: 'Pickup',
      onTheWay: 'On the way',
      delivered: 'Delivered',
    },
    statuses: {
      scheduled: {
        title: 'Delivery scheduled',
        subtitle: 'Expected: {{time}}',
      },
      finding_driver: {
        title: 'Finding a driver',
        subtitle: 'Expected: {{time}}',
      },
      picking_up: {
        title: 'Picking up your delivery',
        subtitle: 'Expected: {{time}}',
      },
      on_the_way: {
        title: 'Arriving in {{duration}}',
        subtitle: 'Expected: {{time}}',
      },
      arrived: {
        title: 'Your driver is here',
        subtitle: 'Please meet the driver to receive your delivery.',
      },
      delivered: {
        title: 'Delivered',
        subtitle: '{{time}}',
      },
      failed: {
        title: 'We couldn’t deliver this',
        subtitle: 'It’s going back to {{sender}}. Contact them to arrange another delivery.',
      },
      cancelled: {
        title: 'Delivery cancelled',
        subtitle: 'Contact {{sender}} if you’re still expecting it.',
      },
    },
    cashDue: 'Have {{amount}} in cash ready for the driver.',
    origin: 'From {{sender}} · {{reference}}',
    outdated: 'Reconnecting. Last updated at {{time}}.',
    loadFailedMessage: 'Check your connection. We’ll keep trying.',
    expiredTitle: 'This link has expired',
    expiredMessage: 'Tracking links stop working after the delivery ends. Ask the sender if you need an update.',
  },
};
