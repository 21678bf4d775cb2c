import './selectTestStack';

export { createBookingFixture, createStopFixture, estimateTotal, placeOrder } from '../../dev/seed/bookings';
export { createDriver, refreshDriverPosition, setDriverPosition } from '../../dev/seed/drivers';
export { SAMPLE_MARKET, seedMarket } from '../../dev/seed/markets';
export { seedPromo } from '../../dev/seed/promos';
export { SAMPLE_IMAGES } from '../../dev/seed/sampleImages';
export { offsetPosition, SAMPLE_PLACES } from '../../dev/seed/samplePlaces';
export { createCustomer, createStaff, createUser, generatePhone, type SignedInUser } from '../../dev/seed/users';
export { getAdminContext } from '../../dev/stack/adminContext';
export { createHttpClient, type CallableClient } from '../../dev/stack/callableClient';
export { getStackConfig } from '../../dev/stack/stackConfig';
export { dropTask, listPendingTasks, runScheduledFunctions, runTask } from '../../dev/stack/taskRunner';
export { waitUntil } from '../../dev/stack/waitUntil';
export { listData, requireData } from '../../functions/src/core/collections';
export { connectClientApp } from './clientApps';
export { resetStack, setUpEmulatorTests } from './lifecycle';
export { listSmsMessages, readSignInCode } from './sms';
export { advanceClock, advanceClockWithoutTasks, getServerTime } from './time';
