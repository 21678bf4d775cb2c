import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { DriverOptions } from '../../../dev/seed/drivers';
import { createDriver, createStaff, SAMPLE_MARKET, type SignedInUser } from '../../../test/harness';
import { openWebApp } from '../support/openWebApp';

export async function openConsole(page: Page, path = '') {
  const staff = await createStaff();
  await openWebApp(page, staff, `/staff${path}`);
  return staff;
}

export function getOrderPanel(page: Page) {
  return page.getByRole('complementary', { name: 'Order details' });
}

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function clickDialogButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** Clicks the dialog's button, and waits until the server's answer has closed the dialog. */
export async function confirmDialog(page: Page, name: string) {
  await clickDialogButton(page, name);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export function createApplicant({ driver, ...options }: DriverOptions = {}) {
  return createDriver({ ...options, driver: { status: 'pending', applicationState: 'submitted', ...driver } });
}

export async function sendSupportMessage({ api }: SignedInUser, text: string, orderId: string | null = null) {
  const requestId = randomUUID();
  await api.sendSupportMessage({ requestId, messageId: randomUUID(), orderId, text });
  return requestId;
}

export function requestBankTransfer({ api, marketId }: SignedInUser, amount = SAMPLE_MARKET.minTopUp) {
  return api.createTopUp({ transactionId: randomUUID(), marketId, amount, method: 'bank_transfer' });
}

export function requestWithdrawal({ api, marketId, name }: SignedInUser, amount: number) {
  const bankAccount = { bankName: 'Harbour Bank', accountName: name, accountNumber: '0123456789' };
  return api.requestWithdrawal({ transactionId: randomUUID(), marketId, amount, bankAccount });
}
