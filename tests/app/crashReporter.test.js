import { waitFor } from '@testing-library/react-native';
import { startCrashReporter } from '../../src/services/crashReporter';

const mockReports = [];

jest.mock('@bugsnag/delivery-expo', () => () => ({
  sendEvent: ({ events }) => mockReports.push(JSON.parse(JSON.stringify(events[0]))),
  sendSession: (session) => mockReports.push(session),
}));
jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem() {} }), { virtual: true });

const crashReporter = startCrashReporter('0'.repeat(32));

async function sendReport(uid) {
  mockReports.length = 0;
  crashReporter.setUser(uid);
  crashReporter.reportError(new Error('Render failed'));
  await waitFor(() => expect(mockReports).toHaveLength(1));
  return mockReports[0];
}

test('a report identifies the tenant by uid alone', async () => {
  const { user, device, breadcrumbs, request, session } = await sendReport('uid-1');
  expect({ user, deviceId: device.id, breadcrumbs, request, session }).toEqual({
    user: { id: 'uid-1' },
    breadcrumbs: [],
    request: { clientIp: '[REDACTED]' },
  });
});

test('a signed-out report has no user id', async () => {
  expect((await sendReport(null)).user).toEqual({});
});
