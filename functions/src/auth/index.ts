import type { FunctionArea } from '../core';
import { requestCode } from './requestCode';
import { selectRole } from './selectRole';
import { verifyCode } from './verifyCode';

export const authArea = {
  callables: { getServerTime: async ({ clock }) => ({ now: clock.now() }), requestCode, verifyCode, selectRole },
} satisfies FunctionArea;
