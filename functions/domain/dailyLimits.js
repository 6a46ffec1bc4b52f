/** What one tenant can create in any 24 hours, across all homes. `errorCode` is the refusal beyond `maxCount`. */
export const DAILY_LIMITS = {
  requests: { maxCount: 50, errorCode: 'request-limit-reached' },
  messages: { maxCount: 300, errorCode: 'message-limit-reached' },
  policies: { maxCount: 20, errorCode: 'policy-limit-reached' },
  reports: { maxCount: 10, errorCode: 'report-limit-reached' },
  payments: { maxCount: 100, errorCode: 'payment-limit-reached' },
};

export const isDailyLimitCode = (code) =>
  Object.values(DAILY_LIMITS).some(({ errorCode }) => errorCode === code);
