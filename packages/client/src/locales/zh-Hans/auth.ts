import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  brand: 'Oriole',
  tagline: '全城任何货物，\n55 分钟送达。',
  phone: {
    title: '输入你的手机号码',
    message: '我们会通过短信发送 6 位验证码，供你登录或创建账户。',
    label: '手机号码',
    submit: '发送验证码',
    consent: '继续即表示你同意我们的<terms>条款</terms>和<privacy>隐私政策</privacy>。',
  },
  code: {
    header: '验证手机号码',
    title: '输入 6 位验证码',
    sentTo: '已发送至',
    changeNumber: '更改号码',
    label: '验证码',
    submit: '验证',
    notReceived: '没有收到？',
    resendIn: '{{time}} 后可重新发送',
    resend: '重新发送',
    resent: '已发送新的验证码。',
    errorWithAttempts_one: '{{message}}还可尝试 {{count}} 次。',
    errorWithAttempts_other: '{{message}}还可尝试 {{count}} 次。',
    lockedTitle: '验证码错误次数过多',
    lockedMessage: '{{time}} 后可获取新的验证码。',
  },
  role: {
    header: '欢迎使用 Oriole',
    title: '你想如何使用 Oriole？',
    message: '选择一项以设置账户，之后不能更改。',
    customer: {
      title: '寄送货物',
      message: '包裹、食品、家具等等。',
    },
    driver: {
      title: '开车赚取收入',
      message: '自己的车，自己的时间。',
    },
  },
  name: {
    title: '你叫什么名字？',
    customerMessage: '司机取件时会看到这个名字。',
    driverMessage: '请使用驾驶证上的姓名。',
    label: '姓名',
    required: '请输入姓名。',
    submit: '创建账户',
  },
  staff: {
    title: '请使用网页控制台',
    message: '员工账户请在电脑上使用：{{url}}',
    open: '打开控制台',
  },
};
