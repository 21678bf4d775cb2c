import type { tracking as english } from '../en/tracking';

export const tracking: typeof english = {
  title: '訂單 {{reference}}',
  mapLabel: '運送地圖',
  live: '即時',
  recenter: '將地圖置中',
  lastUpdatedSeconds: '{{seconds}} 秒前更新',
  lastUpdated: '{{duration}}前更新',
  late: '此站比預計時間慢，我們的團隊正在跟進。',
  progressLabel: '運送進度',
  progress: {
    pickup: {
      driving: {
        title: '{{duration}}後取件',
        subtitle: '司機正前往取件點',
      },
      arrived: {
        title: '司機已抵達',
        subtitle: '請在取件點交付貨物',
      },
    },
    dropoff: {
      driving: {
        title: '{{duration}}後抵達',
        subtitle: '正前往第 {{number}} 個送達點（共 {{dropoffCount}} 個）',
      },
      arrived: {
        title: '正在交付',
        subtitle: '已到第 {{number}} 個送達點（共 {{dropoffCount}} 個）',
      },
    },
    return: {
      driving: {
        title: '{{duration}}後退回',
        subtitle: '未送達的貨物正退回給你',
      },
      arrived: {
        title: '司機已返回',
        subtitle: '請領回未送達的貨物',
      },
    },
  },
  stop: {
    done: {
      pickup: '已取件',
      dropoff: '已送達',
      return: '已退回寄件人',
    },
    failed: '未送達：{{reason}}',
    signedBy: '由 {{name}} 簽收',
    driverHere: '司機已抵達',
    collect: '代收 {{amount}}',
    collected: '已代收 {{amount}}',
    requestedFor: '指定 {{time}} 送達',
  },
  matching: {
    title: '正在尋找司機',
    subtitle: '正在聯絡 {{radiusKm}} 公里內的司機。',
    rematch: '原司機無法接送，我們正在為你另尋司機。',
    refundNote: '如無司機接單將全額退款',
    cashNote: '如無司機接單則無須付款',
    timeLeft: '剩餘 {{time}}',
  },
  scheduled: {
    title: '已預約取件',
    subtitle: '我們會在取件前 30 分鐘開始尋找司機。',
  },
  unmatched: {
    title: '沒有司機接單',
    message: '取件點附近的司機都在忙。請再試一次，或選擇其他車型。',
    tryAgain: '再試一次',
    changeVehicle: '更換車型',
  },
  cancelled: {
    message: '你可以隨時重新預訂相同的運送。',
  },
  refunded: '{{amount}} 已退回你的錢包',
  rentalTimeLeft: '包車時間剩餘 {{duration}}',
  rentalEnded: '包車時間已結束',
  driver: {
    new: '新司機',
    ratingLabel: '評分 {{rating}}，滿分 5',
    plateLabel: '車牌 {{plate}}',
    chat: '訊息',
    chatWithUnread: '訊息，{{number}} 則未讀',
    call: '致電',
  },
  share: {
    action: '分享追蹤連結',
    title: '分享給收件人',
    explanation: '每個連結只顯示該送達點，無須帳戶即可查看。',
    message: '追蹤你的 Oriole 運送：{{url}}',
  },
  cancel: {
    action: '取消訂單',
    title: '取消原因是？',
    free: '現在取消不收費。',
    keep: '保留訂單',
    confirm: '確認取消',
  },
  contactSupport: '聯絡客服',
  chat: {
    title: '訊息',
    inputLabel: '傳訊息給 {{name}}',
    send: '傳送',
    sending: '傳送中…',
    empty: '還沒有訊息，先打個招呼吧。',
    closedTitle: '對話已結束',
    closedMessage: '只有在司機運送期間才可傳送訊息。',
    events: {
      pickup: '{{time}} 已取件',
      dropoff: '{{time}} 送達點 {{number}} 已送達',
      return: '{{time}} 已退回',
      failed: '{{time}} 送達點 {{number}} 未能送達',
    },
    quickReplies: {
      customer: {
        thanks: '謝謝',
        callMe: '請打給我',
        coming: '我馬上下來',
      },
      driver: {
        onMyWay: '我在路上',
        arrived: '我已經到了',
        delayed: '路上塞車',
      },
    },
  },
};
