import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  brand: 'Oriole',
  tagline: '全城任何貨物，\n55 分鐘送達。',
  phone: {
    title: '輸入你的手機號碼',
    message: '我們會以簡訊傳送 6 位數驗證碼，讓你登入或建立帳戶。',
    label: '手機號碼',
    submit: '傳送驗證碼',
    consent: '繼續即表示你同意我們的<terms>條款</terms>及<privacy>隱私政策</privacy>。',
  },
  code: {
    header: '驗證手機號碼',
    title: '輸入 6 位數驗證碼',
    sentTo: '已傳送至',
    changeNumber: '更改號碼',
    label: '驗證碼',
    submit: '驗證',
    notReceived: '沒有收到？',
    resendIn: '{{time}} 後可重新傳送',
    resend: '重新傳送',
    resent: '已傳送新的驗證碼。',
    errorWithAttempts_one: '{{message}}還可嘗試 {{count}} 次。',
    errorWithAttempts_other: '{{message}}還可嘗試 {{count}} 次。',
    lockedTitle: '驗證碼錯誤次數過多',
    lockedMessage: '{{time}} 後可索取新的驗證碼。',
  },
  role: {
    header: '歡迎使用 Oriole',
    title: '你想如何使用 Oriole？',
    message: '選擇一項以設定帳戶，之後不能更改。',
    customer: {
      title: '寄送貨物',
      message: '包裹、食物、家具等等。',
    },
    driver: {
      title: '駕駛賺取收入',
      message: '自己的車，自己的時間。',
    },
  },
  name: {
    title: '你叫什麼名字？',
    customerMessage: '司機取件時會看到這個名字。',
    driverMessage: '請使用駕駛執照上的姓名。',
    label: '姓名',
    required: '請輸入姓名。',
    submit: '建立帳戶',
  },
  staff: {
    title: '請使用網頁控制台',
    message: '員工帳戶請在電腦上使用：{{url}}',
    open: '開啟控制台',
  },
};
