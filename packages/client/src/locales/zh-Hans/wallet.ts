import type { wallet as english } from '../en/wallet';

export const wallet: typeof english = {
  title: '钱包',
  balance: '可用余额',
  topUp: '充值',
  topUpAmount: '充值 {{amount}}',
  otherAmount: '其他',
  amount: '金额',
  invalidAmount: '请输入金额，例如 50。',
  shortfall: '此订单还差 {{amount}}。',
  methods: {
    card: '银行卡',
    bank_transfer: '银行转账',
  },
  topUpTitles: {
    card: '银行卡充值',
    bank_transfer: '银行转账充值',
  },
  transactionTypes: {
    charge: '运费',
    refund: '退款',
    cod_payout: '代收货款',
    withdrawal: '提现',
  },
  statuses: {
    pending: '处理中',
    failed: '失败',
  },
  payoutStatuses: {
    requested: '已申请',
    paid: '已汇出',
    rejected: '已退回',
  },
  transactions: '交易记录',
  empty: {
    title: '还没有交易记录',
    message: '充值、运费和退款都会显示在这里。',
  },
  result: {
    succeeded: '已充值 {{amount}}',
    failedTitle: '充值失败',
    failedMessage: '付款未成功，你的余额没有变动。',
    pendingTitle: '正在等待付款确认',
    pendingMessage: '付款确认后，我们会立即存入 {{amount}}。',
  },
  transfer: {
    title: '请转账 {{amount}}',
    message: '请在转账时附上参考编号以便核对，款项到账后我们会通知你。',
    reference: '参考编号',
    share: '分享转账信息',
  },
  bank: {
    bankName: '银行',
    accountName: '账户名称',
    accountNumber: '账号',
  },
  withdrawal: {
    action: '提现',
    title: '提现至银行',
    available: '可提现 {{amount}}',
    submit: '申请提现',
    required: '请填写此项。',
    invalidAccountNumber: '请输入 6 至 24 位数字。',
    requestedTitle: '已申请提现',
    requestedMessage: '款项已从钱包扣除，汇出后我们会通知你。',
  },
};
