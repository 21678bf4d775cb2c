import type { FunctionArea } from '../core';
import { getUnsettledDriverCash } from './getUnsettledDriverCash';
import { createTopUp, listTopUpMethods, resolveTopUp } from './topUps';
import { requestWithdrawal, resolveWithdrawal } from './withdrawals';

export const walletArea = {
  callables: {
    listTopUpMethods,
    createTopUp,
    resolveTopUp,
    requestWithdrawal,
    resolveWithdrawal,
    getUnsettledDriverCash,
  },
} satisfies FunctionArea;
