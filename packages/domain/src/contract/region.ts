export const FUNCTIONS_REGION = 'asia-southeast1';
