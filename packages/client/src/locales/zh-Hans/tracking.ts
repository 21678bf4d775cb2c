import type { tracking as english } from '../en/tracking';

export const tracking: typeof english = {
  title: '订单 {{reference}}',
  mapLabel: '配送地图',
  live: '实时',
  recenter: '将地图居中',
  lastUpdatedSeconds: '{{seconds}} 秒前更新',
  lastUpdated: '{{duration}}前更新',
  late: '此站比预计时间慢，我们的团队正在跟进。',
  progressLabel: '配送进度',
  progress: {
    pickup: {
      driving: {
        title: '{{duration}}后取件',
        subtitle: '司机正前往取件点',
      },
      arrived: {
        title: '司机已到达',
        subtitle: '请在取件点交付货物',
      },
    },
    dropoff: {
      driving: {
        title: '{{duration}}后到达',
        subtitle: '正前往第 {{number}} 个送达点（共 {{dropoffCount}} 个）',
      },
      arrived: {
        title: '正在交付',
        subtitle: '已到第 {{number}} 个送达点（共 {{dropoffCount}} 个）',
      },
    },
    return: {
      driving: {
        title: '{{duration}}后退回',
        subtitle: '未送达的货物正退回给你',
      },
      arrived: {
        title: '司机已返回',
        subtitle: '请领回未送达的货物',
      },
    },
  },
  stop: {
    done: {
      pickup: '已取件',
      dropoff: '已送达',
      return: '已退回寄件人',
    },
    failed: '未送达：{{reason}}',
    signedBy: '由 {{name}} 签收',
    driverHere: '司机已到达',
    collect: '代收 {{amount}}',
    collected: '已代收 {{amount}}',
    requestedFor: '指定 {{time}} 送达',
  },
  matching: {
    title: '正在寻找司机',
    subtitle: '正在联系取件点 {{radiusKm}} 公里内最近的司机。',
    rematch: '原司机无法配送，我们正在为你另寻司机。',
    refundNote: '如无司机接单将全额退款',
    cashNote: '如无司机接单则无需付款',
    timeLeft: '剩余 {{time}}',
  },
  scheduled: {
    title: '已预约取件',
    subtitle: '我们会在取件前 30 分钟开始寻找司机。',
  },
  unmatched: {
    title: '没有司机接单',
    message: '取件点附近的司机都在忙。请重试，或选择其他车型。',
    tryAgain: '再试一次',
    changeVehicle: '更换车型',
  },
  cancelled: {
    message: '你可以随时重新预订相同的配送。',
  },
  refunded: '{{amount}} 已退回你的钱包',
  rentalTimeLeft: '包车时间剩余 {{duration}}',
  rentalEnded: '包车时间已结束',
  driver: {
    new: '新司机',
    ratingLabel: '评分 {{rating}}，满分 5',
    plateLabel: '车牌 {{plate}}',
    chat: '消息',
    chatWithUnread: '消息，{{number}} 条未读',
    call: '致电',
  },
  share: {
    action: '分享追踪链接',
    title: '分享给收件人',
    explanation: '每个链接只显示该送达点，无需账户即可查看。',
    message: '追踪你的 Oriole 配送：{{url}}',
  },
  cancel: {
    action: '取消订单',
    title: '取消原因是？',
    free: '现在取消不收费。',
    keep: '保留订单',
    confirm: '确认取消',
  },
  contactSupport: '联系客服',
  chat: {
    title: '消息',
    inputLabel: '发消息给 {{name}}',
    send: '发送',
    sending: '发送中…',
    empty: '还没有消息。打个招呼，或点选快捷回复。',
    closedTitle: '对话已结束',
    closedMessage: '只有在司机配送期间才可发送消息。',
    events: {
      pickup: '{{time}} 已取件',
      dropoff: '{{time}} 送达点 {{number}} 已送达',
      return: '{{time}} 已退回',
      failed: '{{time}} 送达点 {{number}} 未能送达',
    },
    quickReplies: {
      customer: {
        thanks: '谢谢',
        callMe: '请给我打电话',
        coming: '我马上下来',
      },
      driver: {
        onMyWay: '我在路上',
        arrived: '我已经到了',
        delayed: '路上堵车',
      },
    },
  },
};
