export * from './languageNames';
export * from './phoneCountries';
export * from './useAccountDeletion';
export * from './useCodeEntry';
export * from './useRequestCode';
export * from './useSelectRole';
export * from './useUpdateProfile';
