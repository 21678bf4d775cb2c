import type { support as english } from '../en/support';

export const support: typeof english = {
  title: '帮助',
  contact: '联系客服',
  requests: '你的咨询',
  noRequests: '你发送的咨询和我们的回复会显示在这里。',
  showMore: '显示更多',
  commonQuestions: '常见问题',
  generalSubject: '一般咨询',
  orderSubject: '订单 {{reference}}',
  status: {
    open: '等待回复',
    answered: '已回复',
    closed: '已结束',
  },
  thread: {
    title: 'Oriole 客服',
    emptyTitle: '有什么可以帮你？',
    emptyMessage: '请告诉我们情况，我们会在这里回复。',
    label: '给客服发消息',
    send: '发送',
    open: '已发送，回复会显示在这里。',
    closed: '此咨询已结束，再发消息即可重新开启。',
    refusedAction: '这笔订单有一个步骤未能保存。我们已收到你发送的全部资料，正在跟进。',
  },
  questions: {
    cancel: {
      question: '可以取消订单吗？',
      answer: '可以，司机到达取件点前取消均不收费。之后请从订单页面联系客服。',
    },
    noDriver: {
      question: '没有司机接单怎么办？',
      answer: '我们会搜索 5 分钟。如无人接单，款项会全额退回钱包，你可以再试一次。',
    },
    cashOnDelivery: {
      question: '代收货款如何运作？',
      answer: '司机会向收件人收款，该送达点完成后款项即存入你的钱包。',
    },
    failedStop: {
      question: '没有人收件怎么办？',
      answer: '司机会记录原因并拍照，再把货物送回取件地址，不另收费。',
    },
    offers: {
      question: '为什么收不到订单？',
      answer: '订单会优先派给已上线并共享位置的最近司机。持有现金过多时，现金订单会暂停。',
    },
    earnings: {
      question: '每笔订单能赚多少？',
      answer: '运费扣除 Oriole 佣金。派单时会显示金额，顾客使用优惠码不会减少你的收入。',
    },
    noSignal: {
      question: '送货途中没有信号怎么办？',
      answer: '照常进行即可。步骤和签名会连同时间保存，恢复联网后自动发送。',
    },
    release: {
      question: '可以放弃已接的订单吗？',
      answer: '取件前可以把订单交还给其他司机。取件后请联系客服。',
    },
  },
};
