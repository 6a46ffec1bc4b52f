export const FUNCTIONS_REGION = 'us-central1';
