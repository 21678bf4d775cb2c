import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  console: {
    name: '运营中心',
    signOut: '退出登录',
    city: '城市：{{name}}',
  },
  pages: {
    board: '实时看板',
    orders: '订单',
    drivers: '司机',
    support: '客服',
    payments: '款项',
    prices: '车型与价格',
    promos: '优惠码',
    overview: '运营概览',
    audit: '操作记录',
  },
  search: {
    label: '搜索订单、电话或车牌',
    hint: '请输入订单编号或车牌的至少 3 个字符，或完整的电话号码。',
    searching: '搜索中…',
    noResults: '找不到结果。其他城市的电话号码请以 + 及国家代码开头。',
  },
  columns: {
    order: '订单',
    route: '路线',
    status: '状态',
    vehicle: '车型',
    amount: '金额',
    rating: '评分',
    actions: '操作',
  },
  fields: {
    amount: '请输入金额，例如 12 或 12.50。',
    positiveAmount: '请输入大于 0 的金额。',
    integer: '请输入 {{min}} 至 {{max}} 的整数。',
    reasonLabel: '原因',
    reason: '请填写原因。',
  },
  people: {
    deleted: '已删除的账户',
    unnamed: '未填写姓名',
    roles: {
      customer: '顾客',
      driver: '司机',
      staff: '员工',
    },
  },
  units: {
    seconds: '{{seconds}} 秒',
  },
};
