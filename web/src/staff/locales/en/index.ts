import { drivers } from './drivers';
import { finance } from './finance';
import { operations } from './operations';
import { pricing } from './pricing';
import { shell } from './shell';

export const en = { ...drivers, ...finance, ...operations, ...pricing, ...shell };
