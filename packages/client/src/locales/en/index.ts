import { auth } from './auth';
import { booking } from './booking';
import { catalog } from './catalog';
import { common } from './common';
import { earnings } from './earnings';
import { errors } from './errors';
import { jobs } from './jobs';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { orders } from './orders';
import { profile } from './profile';
import { support } from './support';
import { tracking } from './tracking';
import { wallet } from './wallet';

export const en = {
  auth,
  booking,
  catalog,
  common,
  earnings,
  errors,
  jobs,
  notifications,
  onboarding,
  orders,
  profile,
  support,
  tracking,
  wallet,
};
