export const EMERGENCY_SERVICES_PHONE = '911';

export const REQUEST_TIMEOUT_MS = 15_000;

export const LIST_PAGE_SIZE = 12;
export const THREAD_PAGE_SIZE = 30;
