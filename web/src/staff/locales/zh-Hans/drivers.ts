import type { drivers as english } from '../en/drivers';

export const drivers: typeof english = {
  drivers: {
    back: '所有司机',
    city: '城市',
    currentJob: '当前订单',
    joinedAt: '加入时间',
    submittedAt: '申请时间',
    tabs: {
      review: '待审核',
      approved: '已批准',
      owing: '待缴现金',
      incomplete: '申请中',
      suspended: '已停用',
    },
    statuses: {
      draft: '未提交',
      submitted: '待审核',
      returned: '已退回',
      offline: '离线',
      online: '在线',
      onJob: '送货中',
      suspended: '已停用',
    },
    empty: {
      review: {
        title: '没有待审核的申请',
        message: '司机提交证件并通过培训后，便会在这里显示。',
      },
      approved: {
        title: '尚无已批准的司机',
        message: '批准申请后，司机便可上线接单。',
      },
      owing: {
        title: '没有待缴的现金',
        message: '需要上缴现金的司机会在这里按金额由高至低显示。',
      },
      incomplete: {
        title: '没有未完成的申请',
        message: '尚未提交申请或申请被退回的司机会在这里显示。',
      },
      suspended: {
        title: '没有被停用的司机',
        message: '被停用的司机会留在这里，直至恢复资格。',
      },
    },
    notFound: {
      title: '找不到这位司机',
      message: '请检查链接，或以电话、车牌搜索。',
    },
    documents: {
      title: '证件',
      licence: '驾驶证',
      identity: '身份证',
      missing: '没有照片',
    },
    training: {
      title: '培训',
      notTaken: '未考试',
      passed: '已通过 {{correctCount}}/{{questionCount}}',
      failed: '未通过 {{correctCount}}/{{questionCount}}',
    },
  },
  review: {
    approve: {
      action: '批准',
      title: '要批准 {{name}} 吗？',
      description: '批准后可立即上线接单。请确认两份证件均与姓名相符。',
      done: '已批准 {{name}}',
    },
    return: {
      action: '退回申请',
      title: '要退回 {{name}} 的申请吗？',
      description: '司机可修改后再次提交。',
      done: '已退回 {{name}} 的申请',
    },
    suspend: {
      action: '停用',
      title: '要将 {{name}} 停用吗？',
      description: '恢复资格前，司机不会再收到订单。',
      done: '已将 {{name}} 停用',
    },
    reinstate: {
      action: '恢复资格',
      title: '要恢复 {{name}} 的资格吗？',
      description: '停用将会解除。从未获批准的司机仍须通过审核。',
      done: '已恢复 {{name}} 的资格',
    },
    reasonHint: '司机会在 App 中看到这段文字。',
    activeJob: '司机正在送货，仍可完成该订单。实时看板会显示警报。',
    suspendedBecause: '停用原因：{{reason}}',
    returnedBecause: '退回原因：{{reason}}',
  },
  ledger: {
    title: '账目',
    entry: '项目',
    owedByDriver: '应上缴的现金',
    owedToDriver: 'Oriole 应付给司机',
    cashLimit: '现金上限：{{amount}}',
  },
  settlement: {
    action: '登记结算',
    title: '与 {{name}} 结算',
    description: '请登记已实际收付的款项。登记后无法删除。',
    direction: '付款方',
    received: '司机上缴现金',
    paid: 'Oriole 付款给司机',
    balanceBefore: '当前结余',
    balanceAfter: '结算后结余',
    done: '已登记结算',
  },
};
