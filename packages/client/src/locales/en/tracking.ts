export const tracking = {
  title: 'Order {{reference}}',
  mapLabel: 'Map of your delivery',
  live: 'Live',
  recenter: 'Centre the map',
  lastUpdatedSeconds: 'Last updated {{seconds}}s ago',
  lastUpdated: 'Last updated {{duration}} ago',
  late: 'This stop is taking longer than planned. Our team is keeping an eye on it.',
  progressLabel: 'Delivery progress',
  progress: {
    pickup: {
      driving: {
        title: 'Pickup in {{duration}}',
        subtitle: 'Your driver is on the way to the pickup',
      },
      arrived: {
        title: 'Your driver has arrived',
        subtitle: 'Hand over your goods at the pickup',
      },
    },
    dropoff: {
      driving: {
        title: 'Arriving in {{duration}}',
        subtitle: 'On the way to drop-off {{number}} of {{dropoffCount}}',
      },
      arrived: {
        title: 'Handing over',
        subtitle: 'At drop-off {{number}} of {{dropoffCount}}',
      },
    },
    return: {
      driving: {
        title: 'Returning in {{duration}}',
        subtitle: 'Undelivered goods are coming back to you',
      },
      arrived: {
        title: 'Your driver is back',
        subtitle: 'Collect the undelivered goods',
      },
    },
  },
  stop: {
    done: {
      pickup: 'Picked up',
      dropoff: 'Delivered',
      return: 'Returned to sender',
    },
    failed: 'Not delivered: {{reason}}',
    signedBy: 'Signed by {{name}}',
    driverHere: 'Driver is here',
    collect: 'Collect {{amount}}',
    collected: 'Collected {{amount}}',
    requestedFor: 'Requested for {{time}}',
  },
  matching: {
    title: 'Finding your driver',
    subtitle: 'Asking the nearest drivers within {{radiusKm}}\u00a0km of your pickup.',
    rematch: 'Your driver couldn’t take this job, so we’re finding another.',
    refundNote: 'Full refund if no driver accepts',
    cashNote: 'Nothing to pay if no driver accepts',
    timeLeft: '{{time}} left',
  },
  scheduled: {
    title: 'Pickup scheduled',
    subtitle: 'We’ll start finding your driver 30 minutes before.',
  },
  unmatched: {
    title: 'No driver took this order',
    message: 'Drivers near your pickup are busy. Try again, or choose another vehicle.',
    tryAgain: 'Try again',
    changeVehicle: 'Change vehicle',
  },
  cancelled: {
    message: 'You can book the same delivery again whenever you’re ready.',
  },
  refunded: '{{amount}} refunded to your wallet',
  rentalTimeLeft: 'Hourly rental: {{duration}} left',
  rentalEnded: 'The rental time has ended',
  driver: {
    new: 'New driver',
    ratingLabel: 'Rated {{rating}} out of 5',
    plateLabel: 'Plate {{plate}}',
    chat: 'Chat',
    chatWithUnread: 'Chat, {{number}} unread',
    call: 'Call',
  },
  share: {
    action: 'Share tracking link',
    title: 'Share with a recipient',
    explanation: 'Each link shows only that drop-off, and needs no account.',
    message: 'Follow your Oriole delivery: {{url}}',
  },
  cancel: {
    action: 'Cancel order',
    title: 'Why are you cancelling?',
    free: 'Cancelling now is free.',
    keep: 'Keep order',
    confirm: 'Confirm cancellation',
  },
  contactSupport: 'Contact support',
  chat: {
    title: 'Chat',
    inputLabel: 'Message {{name}}',
    send: 'Send',
    sending: 'Sending…',
    empty: 'No messages yet. Say hello, or tap a quick reply.',
    closedTitle: 'This chat has closed',
    closedMessage: 'Chat is open only while a driver is on the job.',
    events: {
      pickup: 'Picked up at {{time}}',
      dropoff: 'Drop-off {{number}} delivered at {{time}}',
      return: 'Returned at {{time}}',
      failed: 'Drop-off {{number}} not delivered at {{time}}',
    },
    quickReplies: {
      customer: {
        thanks: 'Thank you',
        callMe: 'Please call me',
        coming: 'Coming down now',
      },
      driver: {
        onMyWay: 'On my way',
        arrived: 'I’ve arrived',
        delayed: 'Traffic is slow',
      },
    },
  },
};
