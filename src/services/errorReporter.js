import { isBug } from '../utils/errors';

/**
 * Returns `reportError(error)`, which any `catch` may call: it ignores refusals and connection failures, and
 * sends each distinct bug once per launch, however many layers or retries see it.
 */
export function createErrorReporter(crashReporter) {
  const reportedDescriptions = new Set();
  return function reportError(error) {
    if (!isBug(error) || reportedDescriptions.has(String(error))) return;
    reportedDescriptions.add(String(error));
    crashReporter.reportError(error);
  };
}
