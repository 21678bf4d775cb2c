import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  channel: '订单与消息',
  types: {
    driver_assigned: {
      title: '已找到司机',
      body: '司机正前往为订单 {{reference}} 取件。',
    },
    driver_at_pickup: {
      title: '司机已到达',
      body: '请交付订单 {{reference}} 的货物。',
    },
    picked_up: {
      title: '已取件',
      body: '订单 {{reference}} 正在运送。',
    },
    stop_completed: {
      title: '送达点 {{number}} 已送达',
      body: '查看订单 {{reference}} 的进度。',
    },
    stop_failed: {
      title: '送达点 {{number}} 未能送达',
      body: '货物会送回订单 {{reference}} 的取件点。',
    },
    order_completed: {
      title: '订单已完成',
      body: '订单 {{reference}} 的收据已生成。',
    },
    order_unmatched: {
      title: '未找到司机',
      body: '没有司机接受订单 {{reference}}，你可以再试一次。',
    },
    order_cancelled: {
      title: '订单已取消',
      body: '订单 {{reference}} 已被取消。',
    },
    order_rematching: {
      title: '正在寻找另一位司机',
      body: '订单 {{reference}} 的司机无法前来。',
    },
    job_removed: {
      title: '订单已撤回',
      body: '订单 {{reference}} 已不再由你负责。',
    },
    new_message: {
      title: '新消息',
      body: '打开订单 {{reference}} 的聊天。',
    },
    support_reply: {
      title: '客服已回复',
      body: '查看我们对你咨询的回复。',
    },
    top_up_succeeded: {
      title: '充值成功',
      body: '款项已存入你的钱包。',
    },
    top_up_failed: {
      title: '充值失败',
      body: '款项未存入你的钱包。',
    },
    withdrawal_paid: {
      title: '提现已支付',
      body: '款项已汇至你的银行账户。',
    },
    withdrawal_rejected: {
      title: '提现未通过',
      body: '款项已退回你的钱包。',
    },
    application_approved: {
      title: '申请已通过',
      body: '上线即可接收第一笔订单。',
    },
    application_returned: {
      title: '你的申请需要修改',
      body: '查看需要修改的地方，然后重新提交。',
    },
    driver_suspended: {
      title: '账户已被停用',
      body: '你将不会收到新订单，详情请联系客服。',
    },
  },
};
