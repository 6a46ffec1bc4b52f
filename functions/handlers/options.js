import { FUNCTIONS_REGION } from '../domain/region.js';

// A new project's Cloud Run quota can reject more than 10 instances. Each serves 80 requests at once.
const BASE_OPTIONS = { region: FUNCTIONS_REGION, memory: '512MiB', timeoutSeconds: 60, maxInstances: 10 };

export const HTTP_OPTIONS = BASE_OPTIONS;

// Every trigger is idempotent, so a failed delivery is safe to retry.
export const TRIGGER_OPTIONS = { ...BASE_OPTIONS, timeoutSeconds: 300, retry: true };

// The next run processes whatever a failed run left due, so schedules need no retry.
export const SCHEDULE_OPTIONS = { ...BASE_OPTIONS, timeoutSeconds: 840, maxInstances: 1, retryCount: 0 };
