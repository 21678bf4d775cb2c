export * from './descriptions';
export * from './formatters';
export * from './useErrorMessage';
export * from './useFormatters';
