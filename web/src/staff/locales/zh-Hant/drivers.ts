import type { drivers as english } from '../en/drivers';

export const drivers: typeof english = {
  drivers: {
    back: '所有司機',
    city: '城市',
    currentJob: '目前訂單',
    joinedAt: '加入時間',
    submittedAt: '申請時間',
    tabs: {
      review: '待審核',
      approved: '已批准',
      owing: '待繳現金',
      incomplete: '申請中',
      suspended: '已停權',
    },
    statuses: {
      draft: '未提交',
      submitted: '待審核',
      returned: '已退回',
      offline: '離線',
      online: '上線中',
      onJob: '送貨中',
      suspended: '已停權',
    },
    empty: {
      review: {
        title: '沒有待審核的申請',
        message: '司機提交證件並通過培訓後，便會在這裡顯示。',
      },
      approved: {
        title: '尚無已批准的司機',
        message: '批准申請後，司機便可上線接單。',
      },
      owing: {
        title: '沒有待繳的現金',
        message: '需要繳回現金的司機會在這裡按金額由高至低顯示。',
      },
      incomplete: {
        title: '沒有未完成的申請',
        message: '尚未提交申請或申請被退回的司機會在這裡顯示。',
      },
      suspended: {
        title: '沒有被停權的司機',
        message: '被停權的司機會留在這裡，直至恢復資格。',
      },
    },
    notFound: {
      title: '找不到這位司機',
      message: '請檢查連結，或以電話、車牌搜尋。',
    },
    documents: {
      title: '證件',
      licence: '駕駛執照',
      identity: '身分證',
      missing: '沒有照片',
    },
    training: {
      title: '培訓',
      notTaken: '未應考',
      passed: '已通過 {{correctCount}}/{{questionCount}}',
      failed: '未通過 {{correctCount}}/{{questionCount}}',
    },
  },
  review: {
    approve: {
      action: '批准',
      title: '要批准 {{name}} 嗎？',
      description: '批准後可立即上線接單。請確認兩份證件均與姓名相符。',
      done: '已批准 {{name}}',
    },
    return: {
      action: '退回申請',
      title: '要退回 {{name}} 的申請嗎？',
      description: '司機可修改後再次提交。',
      done: '已退回 {{name}} 的申請',
    },
    suspend: {
      action: '停權',
      title: '要將 {{name}} 停權嗎？',
      description: '恢復資格前，司機不會再收到訂單。',
      done: '已將 {{name}} 停權',
    },
    reinstate: {
      action: '恢復資格',
      title: '要恢復 {{name}} 的資格嗎？',
      description: '停權將會解除。從未獲批准的司機仍須通過審核。',
      done: '已恢復 {{name}} 的資格',
    },
    reasonHint: '司機會在 App 中看到這段文字。',
    activeJob: '司機正在送貨，仍可完成該訂單。即時看板會顯示警示。',
    suspendedBecause: '停權原因：{{reason}}',
    returnedBecause: '退回原因：{{reason}}',
  },
  ledger: {
    title: '帳目',
    entry: '項目',
    owedByDriver: '應繳回的現金',
    owedToDriver: 'Oriole 應付給司機',
    cashLimit: '現金上限：{{amount}}',
  },
  settlement: {
    action: '登記結算',
    title: '與 {{name}} 結算',
    description: '請登記已實際收付的款項。登記後無法刪除。',
    direction: '付款方',
    received: '司機繳回現金',
    paid: 'Oriole 付款給司機',
    balanceBefore: '目前結餘',
    balanceAfter: '結算後結餘',
    done: '已登記結算',
  },
};
