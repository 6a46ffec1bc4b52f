import { readFileSync } from 'node:fs';
import { LOOPBACK_HOST } from '../../profiles.js';
import { TEST_LOGINS } from '../../seed/logins.js';

const LONG_NAME = 'Maria Guadalupe Fernández de la Cruz-Wojciechowski';

async function captureMainScreens({ app, capture }, state) {
  await capture(`home-${state}`);
  await app.press('Inbox');
  await capture(`inbox-${state}`);
  await app.press('Back');
  for (const tab of ['Requests', 'Pay', 'Documents', 'Account']) {
    await app.openTab(tab);
    await capture(`${tab.toLowerCase()}-${state}`);
  }
}

async function signInToHome(app, login) {
  await app.signIn(login);
  await app.waitForText('Renters insurance');
}

/** Restarts the app with only the home's name cached. */
async function reloadWithoutCache(page) {
  await page.evaluate(() => {
    const isList = (key) => key.includes(':cache:') && !/:cache:(tenancies|units)/.test(key);
    Object.keys(localStorage)
      .filter(isList)
      .forEach((key) => localStorage.removeItem(key));
  });
  await page.reload();
}

function loadRules({ projectId, ports }, content) {
  const url = `http://${LOOPBACK_HOST}:${ports.firestore}/emulator/v1/projects/${projectId}:securityRules`;
  return fetch(url, { method: 'PUT', body: JSON.stringify({ rules: { files: [{ content }] } }) });
}

export async function captureFilledStates(scene) {
  const { app, capture } = scene;
  await signInToHome(app, TEST_LOGINS.maya);
  await capture('home-filled-end', { scrollToText: 'Get help now' });
  await app.press(/Get help now/);
  await capture('emergency');
  await app.page.reload();
  await app.waitForText('Renters insurance');
  await captureMainScreens(scene, 'filled');
  await app.page.context().setOffline(true);
  await app.openTab('Home');
  await captureMainScreens(scene, 'offline');
}

export async function captureEmptyStates(scene) {
  await signInToHome(scene.app, TEST_LOGINS.jordan);
  await captureMainScreens(scene, 'empty');
}

export async function captureLoadingStates(scene) {
  const { app } = scene;
  await signInToHome(app, TEST_LOGINS.jordan);
  // While Firebase Auth's start-up request is unanswered, no listener starts.
  await app.page.route('**/accounts:lookup*', () => {});
  await reloadWithoutCache(app.page);
  await app.page.getByRole('progressbar').waitFor();
  await captureMainScreens(scene, 'loading');
  await app.page.context().setOffline(true);
  await app.openTab('Pay');
  await scene.capture('pay-offline-uncached');
}

export async function captureLoadErrors(scene) {
  const { app, profile } = scene;
  const rules = readFileSync('firestore.rules', 'utf8');
  await signInToHome(app, TEST_LOGINS.jordan);
  try {
    await loadRules(profile, rules.replace("account.status == 'active'", 'false'));
    await reloadWithoutCache(app.page);
    await app.waitForText('This didn’t load');
    await captureMainScreens(scene, 'error');
  } finally {
    await loadRules(profile, rules);
  }
}

export async function captureLongText(scene) {
  const { app, capture, manager } = scene;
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
  await app.press(title);
  await app.waitForText(/^Please see/);
  await capture('request-detail-long-text');
}

export async function captureOfflinePayer({ app, capture }) {
  await signInToHome(app, TEST_LOGINS.sam);
  await capture('home-no-online-payments');
  await app.press('Renters insurance');
  await capture('insurance-expired');
  await app.press('Back');
  await app.openTab('Pay');
  await capture('pay-no-online-payments');
}
