import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  console: {
    name: '營運中心',
    signOut: '登出',
    city: '城市：{{name}}',
  },
  pages: {
    board: '即時看板',
    orders: '訂單',
    drivers: '司機',
    support: '客服',
    payments: '款項',
    prices: '車型與價格',
    promos: '優惠碼',
    overview: '營運概覽',
    audit: '操作紀錄',
  },
  search: {
    label: '搜尋訂單、電話或車牌',
    hint: '請輸入訂單編號或車牌的至少 3 個字元，或完整的電話號碼。',
    searching: '搜尋中…',
    noResults: '找不到結果。其他城市的電話號碼請以 + 及國家代碼開頭。',
  },
  columns: {
    order: '訂單',
    route: '路線',
    status: '狀態',
    vehicle: '車型',
    amount: '金額',
    rating: '評分',
    actions: '操作',
  },
  fields: {
    amount: '請輸入金額，例如 12 或 12.50。',
    positiveAmount: '請輸入大於 0 的金額。',
    integer: '請輸入 {{min}} 至 {{max}} 的整數。',
    reasonLabel: '原因',
    reason: '請填寫原因。',
  },
  people: {
    deleted: '已刪除的帳戶',
    unnamed: '未填寫姓名',
    roles: {
      customer: '顧客',
      driver: '司機',
      staff: '職員',
    },
  },
  units: {
    seconds: '{{seconds}} 秒',
  },
};
