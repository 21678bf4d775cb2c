import { createTaskHandler, type FunctionArea } from '../core';
import { accountErasureTask, continueAccountErasure, resumeAccountErasures } from './accountErasure';
import { closeAccountSettlement } from './closeAccountSettlement';
import { deleteAccount, getDeletionSummary } from './deleteAccount';

export const accountArea = {
  callables: { getDeletionSummary, deleteAccount, closeAccountSettlement },
  tasks: [createTaskHandler(accountErasureTask, continueAccountErasure)],
  schedules: [{ name: 'resumeAccountErasures', intervalMinutes: 15, run: resumeAccountErasures }],
} satisfies FunctionArea;
