import type { wallet as english } from '../en/wallet';

export const wallet: typeof english = {
  title: '錢包',
  balance: '可用餘額',
  topUp: '儲值',
  topUpAmount: '儲值 {{amount}}',
  otherAmount: '其他',
  amount: '金額',
  invalidAmount: '請輸入金額，例如 50。',
  shortfall: '此訂單尚欠 {{amount}}。',
  methods: {
    card: '信用卡',
    bank_transfer: '銀行轉帳',
  },
  topUpTitles: {
    card: '信用卡儲值',
    bank_transfer: '銀行轉帳儲值',
  },
  transactionTypes: {
    charge: '運費',
    refund: '退款',
    cod_payout: '代收貨款',
    withdrawal: '提款',
  },
  statuses: {
    pending: '處理中',
    failed: '失敗',
  },
  payoutStatuses: {
    requested: '已申請',
    paid: '已匯出',
    rejected: '已退回',
  },
  transactions: '交易紀錄',
  empty: {
    title: '還沒有交易紀錄',
    message: '儲值、運費及退款會列在這裡。',
  },
  result: {
    succeeded: '已儲值 {{amount}}',
    failedTitle: '儲值失敗',
    failedMessage: '付款未成功，你的餘額沒有變動。',
    pendingTitle: '正在等候付款確認',
    pendingMessage: '付款確認後，我們會立即存入 {{amount}}。',
  },
  transfer: {
    title: '請轉帳 {{amount}}',
    message: '請在轉帳時附上參考編號以便核對，款項到帳後我們會通知你。',
    reference: '參考編號',
    share: '分享轉帳資料',
  },
  bank: {
    bankName: '銀行',
    accountName: '帳戶名稱',
    accountNumber: '帳號',
  },
  withdrawal: {
    action: '提款',
    title: '提款至銀行',
    available: '可提取 {{amount}}',
    submit: '申請提款',
    required: '請填寫此欄。',
    invalidAccountNumber: '請輸入 6 至 24 位數字。',
    requestedTitle: '已申請提款',
    requestedMessage: '款項已從錢包扣除，匯出後我們會通知你。',
  },
};
