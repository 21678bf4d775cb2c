import tokens from './tokens.json';

export { tokens };
export const colors = tokens.color;
