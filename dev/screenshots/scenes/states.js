import { readFileSync } from 'node:fs';
import { LOOPBACK_HOST } from '../../profiles.js';
import { TEST_LOGINS } from '../../seed/logins.js';

const LONG_NAME = 'Maria Guadalupe Fernández de la Cruz-Wojciechowski';

async function captureMainScreens({ app, captureState }, state) {
  await captureState(`home-${state}`);
  await app.pressControl('Inbox');
  await captureState(`inbox-${state}`);
  await app.pressControl('Back');
  for (const tab of ['Requests', 'Pay', 'Documents', 'Account']) {
    await app.openTab(tab);
    await captureState(`${tab.toLowerCase()}-${state}`);
  }
}

// Each path is a tab, then the controls that lead to the screen.
const DETAIL_PATHS = {
  'request-detail': ['Requests', 'Bedroom radiator is cold'],
  autopay: ['Pay', 'Autopay'],
  'payment-methods': ['Pay', 'Payment methods'],
};

const OFFLINE_PATHS = {
  ...DETAIL_PATHS,
  'new-request': ['Requests', 'New request'],
  'payment-detail': ['Pay', /^Parking, Processing/],
  insurance: ['Documents', 'Renters insurance'],
  'policy-form': ['Documents', 'Renters insurance', 'Replace policy'],
  'rent-statement': ['Documents', 'Rent statement'],
  'edit-profile': ['Account', 'Maya Ortiz'],
  'two-factor': ['Account', 'Two-factor authentication'],
  'delete-account': ['Account', 'Delete account'],
};

async function captureDetailScreens({ app, captureState }, paths, state) {
  for (const [name, [tab, ...controls]] of Object.entries(paths)) {
    await app.openTab(tab);
    for (const control of controls) await app.pressControl(control);
    await captureState(
      `${name}-${state}`,
      name === 'request-detail' ? { scrollToText: /^Heating\/cooling ·/ } : {},
    );
    for (let index = 0; index < controls.length; index += 1) await app.pressControl('Back');
  }
}

async function signInToHome(app, login) {
  await app.signIn(login);
  await app.waitForText('Renters insurance');
}

const ALL_BUT_HOME_NAME = /:cache:(record|result):(?!tenancies|units)/;
const DETAIL_QUERIES = /:cache:(record|result):(paymentMethods|.*messages)/;

/** Restarts the app without the cache entries that match `keyPattern`. */
async function reloadWithoutCache(page, keyPattern = ALL_BUT_HOME_NAME) {
  await page.evaluate((pattern) => {
    Object.keys(localStorage)
      .filter((key) => pattern.test(key))
      .forEach((key) => localStorage.removeItem(key));
  }, keyPattern);
  await page.reload();
}

function loadRules({ projectId, ports }, content) {
  const url = `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1/projects/${projectId}:securityRules`;
  return fetch(url, { method: 'PUT', body: JSON.stringify({ rules: { files: [{ content }] } }) });
}

export async function captureFilledStates(scene) {
  const { app, captureState } = scene;
  await signInToHome(app, TEST_LOGINS.maya);
  await captureState('home-filled-end', { scrollToText: /Get help now$/ });
  await app.pressControl(/Get help now/);
  await captureState('emergency');
  await app.page.reload();
  await app.waitForText('Renters insurance');
  await captureMainScreens(scene, 'filled');
  await app.page.context().setOffline(true);
  await app.openTab('Home');
  await captureMainScreens(scene, 'offline');
  await captureDetailScreens(scene, OFFLINE_PATHS, 'offline');
}

export async function captureEmptyStates(scene) {
  await signInToHome(scene.app, TEST_LOGINS.jordan);
  await captureMainScreens(scene, 'empty');
}

export async function captureLoadingStates(scene) {
  const { app } = scene;
  await signInToHome(app, TEST_LOGINS.maya);
  // While Firebase Auth's start-up request is unanswered, no listener starts.
  await app.page.route('**/accounts:lookup*', () => {});
  await reloadWithoutCache(app.page, DETAIL_QUERIES);

  await captureDetailScreens(scene, DETAIL_PATHS, 'loading');
  await reloadWithoutCache(app.page);
  await app.page.getByRole('progressbar').waitFor();
  await captureMainScreens(scene, 'loading');
  await app.page.context().setOffline(true);
  await app.openTab('Pay');
  await scene.captureState('pay-offline-uncached');
}

export async function captureLoadErrors(scene) {
  const { app, profile } = scene;
  const rules = readFileSync('firestore.rules', 'utf8');
  await signInToHome(app, TEST_LOGINS.maya);
  try {
    await loadRules(profile, rules.replace("account.status == 'active'", 'false'));
    await reloadWithoutCache(app.page, DETAIL_QUERIES);
    await app.waitForText('This may be out of date.');
    await scene.captureState('home-stale');
    await captureDetailScreens(scene, DETAIL_PATHS, 'error');
    await reloadWithoutCache(app.page);
    await app.waitForText('This didn’t load');
    await captureMainScreens(scene, 'error');
  } finally {
    await loadRules(profile, rules);
  }
}

export async function captureLongText(scene) {
  const { app, captureState, manager } = scene;
  const tenant = await manager.createTenant({
    fullName: LONG_NAME,
    email: 'maria.guadalupe.fernandez.wojciechowski@long-domain.example',
    unit: {
      label: 'Penthouse 1204, North Tower, Riverside Wing',
      addressLine: '12480 Martin Luther King Junior Boulevard Northwest',
    },
    property: {
      contact: {
        name: 'Riverside Heights Residential Property Management LLC',
        email: 'resident.services.department@riverside-heights.example',
      },
    },
  });
  const title = 'Water is coming through the ceiling above the shower whenever upstairs bathes 💧';
  const requestId = await manager.addRequest(tenant, {
    title,
    isUrgent: true,
    description: '浴室の天井から水が漏れています。 '.repeat(4),
  });
  await manager.sendMessage(
    requestId,
    'Please see https://riverside-heights.example/residents/maintenance/water-damage-procedure-and-insurance-claims before we visit.',
  );
  await manager.addCharge(tenant, {
    label: 'Rent, prorated for the renovation period and including storage',
    amountCents: 12_345_678,
    paidCents: 50_000,
    status: 'partially_paid',
  });
  await manager.shareDocument(tenant, {
    title: 'Addendum to the residential lease concerning balconies, grills and bicycle storage',
    bytes: Buffer.from('text'),
  });
  await signInToHome(app, tenant);
  await app.getControl('Inbox, 3 unread').waitFor();
  await captureMainScreens(scene, 'long-text');
  await app.openTab('Requests');
  await app.pressControl(title);
  await app.waitForText(/^Please see/);
  await captureState('request-detail-long-text');
}

export async function captureOnlinePaymentsOff({ app, captureState }) {
  await signInToHome(app, TEST_LOGINS.sam);
  await captureState('home-no-online-payments');
  await app.pressControl('Renters insurance');
  await captureState('insurance-expired');
  await app.pressControl('Back');
  await app.openTab('Pay');
  await captureState('pay-no-online-payments');
}
