import Bugsnag from '@bugsnag/expo';

/** Starts Bugsnag so that the Firebase uid is the only identifier in a report. */
export function startCrashReporter(apiKey) {
  let uid;
  const client = Bugsnag.start({
    apiKey,
    logger: null,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    onError(event) {
      // The SDK adds a device id, and uses it as the user id when none is set.
      delete event.device.id;
      event.setUser(uid);
      // Bugsnag records the sender's IP address unless the event carries one.
      event.request = { clientIp: '[REDACTED]' };
    },
  });
  return {
    setUser(nextUid) {
      uid = nextUid ?? undefined;
    },
    reportError: (error) => client.notify(error),
  };
}
