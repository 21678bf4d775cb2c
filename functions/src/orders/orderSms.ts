import type { Language, Order } from '@oriole/domain';
import { logError, requireData, type ServerContext } from '../core';

type OrderSmsKind = 'scheduled_unmatched' | 'cancelled_by_staff';

const SMS_TEXTS: Record<OrderSmsKind, Record<Language, (reference: string) => string>> = {
  scheduled_unmatched: {
    en: (reference) =>
      `Oriole: we couldn't find a driver for your scheduled order ${reference}. Any payment is back in your wallet. Open the app to try again.`,
    'zh-Hant': (reference) =>
      `Oriole：預約訂單 ${reference} 未能配對司機，已付款項已退回錢包。請開啟應用程式再試一次。`,
    'zh-Hans': (reference) => `Oriole：预约订单 ${reference} 未能匹配司机，已付款项已退回钱包。请打开应用再试一次。`,
  },
  cancelled_by_staff: {
    en: (reference) => `Oriole: our support team cancelled order ${reference}. Open the app for details.`,
    'zh-Hant': (reference) => `Oriole：客服團隊已取消訂單 ${reference}。詳情請開啟應用程式查看。`,
    'zh-Hans': (reference) => `Oriole：客服团队已取消订单 ${reference}。详情请打开应用查看。`,
  },
};

/** Call it after the commit. The order has already ended, so a gateway failure is logged and not thrown. */
export async function sendOrderSms(
  { collections, smsSender }: ServerContext,
  userId: string,
  kind: OrderSmsKind,
  order: Pick<Order, 'id' | 'reference'>,
): Promise<void> {
  try {
    const { phone, language } = requireData(await collections.users.doc(userId).get());
    await smsSender.send({ phone, text: SMS_TEXTS[kind][language](order.reference) });
  } catch (error) {
    logError('Order SMS failed', error, { orderId: order.id, userId, kind });
  }
}
