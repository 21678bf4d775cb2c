export const notifications = {
  channel: 'Orders and messages',
  types: {
    driver_assigned: {
      title: 'Driver found',
      body: 'A driver is on the way to pick up {{reference}}.',
    },
    driver_at_pickup: {
      title: 'Your driver has arrived',
      body: 'Hand over the goods for {{reference}}.',
    },
    picked_up: {
      title: 'Picked up',
      body: '{{reference}} is on its way.',
    },
    stop_completed: {
      title: 'Drop-off {{number}} delivered',
      body: 'Follow the rest of {{reference}}.',
    },
    stop_failed: {
      title: 'Drop-off {{number}} wasn’t delivered',
      body: 'The goods will come back to the pickup of {{reference}}.',
    },
    order_completed: {
      title: 'Order complete',
      body: 'The receipt for {{reference}} is ready.',
    },
    order_unmatched: {
      title: 'No driver found',
      body: 'Nobody accepted {{reference}}. You can try again.',
    },
    order_cancelled: {
      title: 'Order cancelled',
      body: '{{reference}} has been cancelled.',
    },
    order_rematching: {
      title: 'Finding you another driver',
      body: 'The driver of {{reference}} can’t make it.',
    },
    job_removed: {
      title: 'Job withdrawn',
      body: '{{reference}} is no longer yours.',
    },
    new_message: {
      title: 'New message',
      body: 'Read it in the chat for order {{reference}}.',
    },
    support_reply: {
      title: 'Support has answered',
      body: 'Read our answer to your request.',
    },
    top_up_succeeded: {
      title: 'Top-up received',
      body: 'The money is in your wallet.',
    },
    top_up_failed: {
      title: 'Top-up failed',
      body: 'Nothing was added to your wallet.',
    },
    withdrawal_paid: {
      title: 'Withdrawal paid',
      body: 'We’ve sent the money to your bank.',
    },
    withdrawal_rejected: {
      title: 'Withdrawal declined',
      body: 'The money is back in your wallet.',
    },
    application_approved: {
      title: 'You’re approved',
      body: 'Go online to get your first job.',
    },
    application_returned: {
      title: 'Your application needs a change',
      body: 'See what to fix, then send it again.',
    },
    driver_suspended: {
      title: 'Account suspended',
      body: 'You won’t get new offers. Contact support to learn more.',
    },
  },
};
