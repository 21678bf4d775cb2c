import { drivers } from './drivers';
import { finance } from './finance';
import { operations } from './operations';
import { pricing } from './pricing';
import { shell } from './shell';

export const zhHant = { ...drivers, ...finance, ...operations, ...pricing, ...shell };
