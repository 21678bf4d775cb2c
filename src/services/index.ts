export type * from './map/types';
export { ServicesContext, useServices } from './ServicesContext';
export type * from './types';
