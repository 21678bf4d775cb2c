import { randomUUID } from 'node:crypto';
import type { CallableInput, CallableName } from '@oriole/domain';
import { createBookingFixture, createStopFixture, SAMPLE_IMAGES, SAMPLE_MARKET, SAMPLE_PLACES } from '../harness';

const marketId = SAMPLE_MARKET.id;
const [actionId, orderId, transactionId] = [randomUUID(), randomUUID(), randomUUID()];
const point = { lat: SAMPLE_PLACES.pickup.lat, lng: SAMPLE_PLACES.pickup.lng };
const phone = '+6591234567';
const image = SAMPLE_IMAGES.photo;

const booking = createBookingFixture({
  stops: [createStopFixture(SAMPLE_PLACES.pickup), createStopFixture(SAMPLE_PLACES.firstDropoff, { codAmount: 500 })],
  purchaseRequest: { items: 'Rice', budget: 1000 },
});

const promo = {
  code: 'SAVE20',
  marketId,
  percentOff: null,
  amountOff: 100,
  maxDiscount: 200,
  validFrom: 0,
  validTo: 1,
  usesLeft: 1,
  perUserLimit: 1,
};

/** A well-formed input for every callable. The contract test damages each field in turn. */
export const EXAMPLE_INPUTS: { [Name in CallableName]: CallableInput<Name> } = {
  getServerTime: {},
  requestCode: { phone, language: 'en' },
  verifyCode: { phone, code: '123456', language: 'en', requestId: randomUUID() },
  selectRole: { role: 'customer', name: 'Mei' },
  getDeletionSummary: {},
  deleteAccount: {},
  sendSupportMessage: { requestId: 'request-1', messageId: actionId, orderId, text: 'Hello' },

  searchAddresses: { marketId, query: 'harbour', near: point, language: 'en' },
  reverseGeocode: { marketId, point, language: 'en' },
  planRoute: { marketId, points: [point, point] },
  optimiseStopOrder: { marketId, points: [point, point] },

  checkPromo: { marketId, code: 'SAVE20' },
  createOrder: { orderId, booking, expectedTotal: 900 },
  cancelOrder: { orderId, reason: 'other' },
  rateOrder: { orderId, stars: 5, comment: 'Thanks' },
  createTrackingLink: { orderId, stopSeq: 1 },
  getSharedTracking: { token: 'token-1' },
  acceptOffer: { offerId: 'offer-1' },
  declineOffer: { offerId: 'offer-1' },
  releaseJob: { actionId, orderId, reason: 'other' },
  submitJobAction: {
    actionId,
    orderId,
    occurredAt: 1,
    action: { type: 'pick_up', isCashCollected: true, purchase: { cost: 500, receipt: image } },
  },
  cancelOrderAsStaff: { actionId, orderId, reason: 'Damaged', refundAmount: 100, driverPay: 100 },
  rematchOrder: { actionId, orderId },
  postRefusedCash: { actionId, refusedActionId: actionId },
  dismissOrderAlerts: { actionId, orderId },

  listTopUpMethods: { marketId },
  createTopUp: { transactionId, marketId, amount: 2000, method: 'card' },
  requestWithdrawal: {
    transactionId,
    marketId,
    amount: 2000,
    bankAccount: { bankName: 'Harbour Bank', accountName: 'Mei', accountNumber: '12345678' },
  },

  uploadDriverDocument: { kind: 'licence', image },
  submitTrainingQuiz: { answers: { loading: 'a', proof: 'a', cash: 'a', failed_delivery: 'a', road_safety: 'a' } },
  submitDriverApplication: { marketId, vehicleTypeId: 'van', plate: 'GBK 4821 T' },
  setDriverOnline: { online: true },

  reviewDriver: { actionId, driverId: 'driver-1', decision: 'suspend', reason: 'Complaints' },
  recordDriverSettlement: { actionId, driverId: 'driver-1', amount: 100 },
  saveVehicleType: { actionId, marketId, vehicleType: SAMPLE_MARKET.vehicleTypes[0]! },
  saveAddOn: { actionId, marketId, addOn: { id: 'pet', fee: 800 } },
  savePromo: { actionId, promo, expectedUseCount: 0 },
  answerSupportRequest: { actionId, requestId: 'request-1', text: 'Hello', shouldClose: false },
  resolveTopUp: { actionId, transactionId, outcome: 'succeeded' },
  getUnsettledDriverCash: { transactionId },
  resolveWithdrawal: { actionId, transactionId, outcome: 'paid' },
  closeAccountSettlement: { actionId, settlementId: 'settlement-1' },
  listOnlineDrivers: { marketId },
  getDailyOverview: { marketId, lastDayKey: '2030-01-01', dayCount: 7 },
};
