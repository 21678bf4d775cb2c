import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  channel: '訂單及訊息',
  types: {
    driver_assigned: {
      title: '已找到司機',
      body: '司機正前往為訂單 {{reference}} 取件。',
    },
    driver_at_pickup: {
      title: '司機已到達',
      body: '請交付訂單 {{reference}} 的貨物。',
    },
    picked_up: {
      title: '已取件',
      body: '訂單 {{reference}} 正在運送。',
    },
    stop_completed: {
      title: '送達點 {{number}} 已送達',
      body: '查看訂單 {{reference}} 的進度。',
    },
    stop_failed: {
      title: '送達點 {{number}} 未能送達',
      body: '貨物會送回訂單 {{reference}} 的取件點。',
    },
    order_completed: {
      title: '訂單已完成',
      body: '訂單 {{reference}} 的收據已備妥。',
    },
    order_unmatched: {
      title: '找不到司機',
      body: '沒有司機接受訂單 {{reference}}，你可以再試一次。',
    },
    order_cancelled: {
      title: '訂單已取消',
      body: '訂單 {{reference}} 已被取消。',
    },
    order_rematching: {
      title: '正在尋找另一位司機',
      body: '訂單 {{reference}} 的司機未能前來。',
    },
    job_removed: {
      title: '訂單已撤回',
      body: '訂單 {{reference}} 已不再由你負責。',
    },
    new_message: {
      title: '新訊息',
      body: '開啟訂單 {{reference}} 的對話。',
    },
    support_reply: {
      title: '客服已回覆',
      body: '查看我們對你查詢的回覆。',
    },
    top_up_succeeded: {
      title: '儲值成功',
      body: '款項已存入你的錢包。',
    },
    top_up_failed: {
      title: '儲值失敗',
      body: '款項未有存入你的錢包。',
    },
    withdrawal_paid: {
      title: '提領已支付',
      body: '款項已匯至你的銀行帳戶。',
    },
    withdrawal_rejected: {
      title: '提領未獲批准',
      body: '款項已退回你的錢包。',
    },
    application_approved: {
      title: '申請已獲批',
      body: '上線即可接收第一張訂單。',
    },
    application_returned: {
      title: '你的申請需要修改',
      body: '查看需要修改的地方，然後重新提交。',
    },
    driver_suspended: {
      title: '帳戶已被停用',
      body: '你將不會收到新訂單，詳情請聯絡客服。',
    },
  },
};
