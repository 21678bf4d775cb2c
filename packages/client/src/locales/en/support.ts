export const support = {
  title: 'Help',
  contact: 'Contact support',
  requests: 'Your requests',
  noRequests: 'Questions that you send us appear here, with our answers.',
  showMore: 'Show more',
  commonQuestions: 'Common questions',
  generalSubject: 'General question',
  orderSubject: 'Order {{reference}}',
  status: {
    open: 'Waiting for us',
    answered: 'Answered',
    closed: 'Closed',
  },
  thread: {
    title: 'Oriole support',
    emptyTitle: 'How can we help?',
    emptyMessage: 'Tell us what happened. Our answer will appear here.',
    label: 'Message support',
    send: 'Send',
    open: 'Sent. Our answer will appear here.',
    closed: 'This request is closed. Write again to reopen it.',
    refusedAction: 'A step of this job couldn’t be saved. Our team has everything that you sent and is checking it.',
  },
  questions: {
    cancel: {
      question: 'Can I cancel an order?',
      answer: 'Yes, free of charge until the driver arrives at the pickup. After that, contact support from the order.',
    },
    noDriver: {
      question: 'What if no driver accepts?',
      answer: 'We search for 5 minutes. If nobody accepts, your wallet is refunded in full and you can try again.',
    },
    cashOnDelivery: {
      question: 'How does cash on delivery work?',
      answer:
        'The driver collects the amount from your recipient. It reaches your wallet when that drop-off is completed.',
    },
    failedStop: {
      question: 'What if my recipient is out?',
      answer:
        'The driver records why, with a photo, and brings the goods back to the pickup address at no extra charge.',
    },
    offers: {
      question: 'Why am I not getting offers?',
      answer:
        'Offers go to the nearest drivers who are online and sharing their location. Cash jobs pause while you hold too much cash.',
    },
    earnings: {
      question: 'How much do I earn per job?',
      answer:
        'The fare less Oriole’s commission. The offer shows the amount, and a customer’s promo code never lowers it.',
    },
    noSignal: {
      question: 'What if I lose signal during a job?',
      answer: 'Keep going. Your steps and signatures are saved with their times, and sent when you’re connected again.',
    },
    release: {
      question: 'Can I give up a job?',
      answer: 'Before pickup, you can release it to another driver. Once you have the goods, contact support.',
    },
  },
};
