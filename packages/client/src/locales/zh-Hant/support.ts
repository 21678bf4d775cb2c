import type { support as english } from '../en/support';

export const support: typeof english = {
  title: '協助',
  contact: '聯絡客服',
  requests: '你的查詢',
  noRequests: '你傳送的查詢及我們的回覆會在這裡顯示。',
  showMore: '顯示更多',
  commonQuestions: '常見問題',
  generalSubject: '一般查詢',
  orderSubject: '訂單 {{reference}}',
  status: {
    open: '等待回覆',
    answered: '已回覆',
    closed: '已結束',
  },
  thread: {
    title: 'Oriole 客服',
    emptyTitle: '有什麼可以幫你？',
    emptyMessage: '請告訴我們情況，我們會在這裡回覆。',
    label: '傳訊息給客服',
    send: '傳送',
    open: '已傳送，回覆會在這裡顯示。',
    closed: '此查詢已結束，再傳訊息即可重新開啟。',
    refusedAction: '這張訂單有一個步驟未能儲存。我們已收到你傳送的所有資料，正在跟進。',
  },
  questions: {
    cancel: {
      question: '可以取消訂單嗎？',
      answer: '可以，司機到達取件點前取消均不收費。之後請從訂單頁面聯絡客服。',
    },
    noDriver: {
      question: '沒有司機接單怎麼辦？',
      answer: '我們會搜尋 5 分鐘。如無人接單，款項會全數退回錢包，你可以再試一次。',
    },
    cashOnDelivery: {
      question: '代收貨款如何運作？',
      answer: '司機會向收件人收款，該送達點完成後款項便會存入你的錢包。',
    },
    failedStop: {
      question: '沒有人收件怎麼辦？',
      answer: '司機會記錄原因並拍照，再把貨物送回取件地址，不另收費。',
    },
    offers: {
      question: '為什麼收不到訂單？',
      answer: '訂單會優先派給已上線並分享位置的最近司機。持有現金過多時，現金訂單會暫停。',
    },
    earnings: {
      question: '每張訂單可賺多少？',
      answer: '車費扣除 Oriole 佣金。派單時會顯示金額，顧客使用優惠碼不會減少你的收入。',
    },
    noSignal: {
      question: '送貨途中沒有訊號怎麼辦？',
      answer: '照常進行即可。步驟及簽名會連同時間儲存，恢復連線後自動傳送。',
    },
    release: {
      question: '可以放棄已接的訂單嗎？',
      answer: '取件前可以把訂單交回給其他司機。取件後請聯絡客服。',
    },
  },
};
