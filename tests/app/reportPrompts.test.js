import { addCalendarDays, toCalendarDate } from '../../functions/domain/calendarDate';
import { expectNoText, expectText, pressControl, queryControl, waitUntil } from '../support/app/controls';
import { openHome, waitForHome } from '../support/app/flows';
import { launchApp, quitApp, restartApp, waitForSync } from '../support/app/lifecycle';
import { manager, waitForRecords } from '../support/app/manager';
import { phone, setConnected } from '../support/app/phone';

const SUGGESTION_TITLE = 'Just moved in?';
const START_LABEL = 'Start your move-in report';
const DISMISS_LABEL = 'Don’t show this again';
const DAY_MS = 24 * 60 * 60_000;

const waitForDismissal = ({ email, tenancyId }) =>
  waitForRecords('tenants', { email, dismissedReportTenancyIds: [tenancyId] });

describe('Home’s move-in suggestion', () => {
  test('opens the move-in report', async () => {
    await openHome();
    await pressControl(START_LABEL);
    await expectText('Move-in report', 'Living room');
  });

  test('leaves when a move-in report arrives from another phone', async () => {
    const tenant = await openHome();
    await expectText(SUGGESTION_TITLE);
    await waitForSync();
    await manager.addConditionReport(tenant);
    await expectNoText(SUGGESTION_TITLE);
  });

  test('leaves when a move-in report is queued offline', async () => {
    await openHome();
    await expectText(SUGGESTION_TITLE);
    setConnected(false);
    await pressControl(START_LABEL);
    await pressControl('Kitchen');
    await pressControl('Damaged');
    await pressControl('Done');
    await pressControl('Review and send');
    await pressControl('Send report');
    await expectText(/Sends when you’re online/);
    await restartApp();
    await expectText('Your landlord');
    expect(queryControl(/your move-in report$/)).toBeNull();
  });

  test('is absent two weeks after the start date and joining', async () => {
    const tenant = await manager.createTenant({
      terms: { startDate: addCalendarDays(toCalendarDate(Date.now()), -30) },
    });
    await manager.updateRecord(`tenancies/${tenant.tenancyId}`, {
      joinedAt: manager.createDate(Date.now() - 15 * DAY_MS),
    });
    await openHome(tenant);
    expect(queryControl(START_LABEL)).toBeNull();
  });

  test('shows from the cache while every request is unanswered', async () => {
    await openHome();
    await expectText(SUGGESTION_TITLE);
    await quitApp();
    phone.stalledRequests = /./;
    launchApp();
    await expectText(SUGGESTION_TITLE);
  });

  test('stays dismissed after an offline restart, and the server gets the dismissal on reconnection', async () => {
    const tenant = await openHome();
    await expectText(SUGGESTION_TITLE);
    setConnected(false);
    await pressControl(DISMISS_LABEL);
    await expectNoText(SUGGESTION_TITLE);
    await restartApp();
    await expectText('Your landlord');
    expect(queryControl(START_LABEL)).toBeNull();
    setConnected(true);
    await waitForDismissal(tenant);
  });

  test('leaves when it is dismissed on another phone', async () => {
    const tenant = await openHome();
    await expectText(SUGGESTION_TITLE);
    await waitForSync();
    await manager.callFunction(tenant, 'dismissReportSuggestion', { tenancyId: tenant.tenancyId });
    await expectNoText(SUGGESTION_TITLE);
  });

  test('shows in a second home after a dismissal in the first', async () => {
    const firstHome = await manager.createTenant();
    const { uid, email, password } = firstHome;
    await manager.createTenant({ user: { uid, email, password }, unit: { label: 'Apt 9' } });
    await openHome(firstHome);
    await pressControl(DISMISS_LABEL);
    await expectNoText(SUGGESTION_TITLE);
    await pressControl(/^Switch home/);
    await pressControl(/^Apt 4B/);
    await waitForHome();
    await expectText(SUGGESTION_TITLE);
  });
});

describe('the deletion screen', () => {
  async function shareFromDeletionScreen(tenant, rowName) {
    await openHome(tenant);
    await pressControl('Account');
    await pressControl('Delete account');
    await pressControl(rowName);
    return waitUntil('a shared file', () => phone.sharedFiles[0]);
  }

  test('shares the report of a home that is not selected, under that home’s name', async () => {
    const formerHome = await manager.createTenant({ unit: { label: 'Apt 1A' } });
    const { uid, email, password } = formerHome;
    await manager.addConditionReport(formerHome, { kind: 'move_out' });
    await manager.createTenant({ user: { uid, email, password } });
    const { mimeType, text } = await shareFromDeletionScreen(
      formerHome,
      /^Save the move-out report for Apt 1A/,
    );
    expect(mimeType).toBe('application/pdf');
    expect(text).toContain('Move-out report');
    expect(text).toContain('Apt 1A');
  });

  test('dates the report of a home that is not selected in that home’s time zone', async () => {
    const formerHome = await manager.createTenant({
      unit: { label: 'Apt 1A' },
      property: { timeZone: 'Asia/Tokyo' },
    });
    const { uid, email, password } = formerHome;
    const createdAt = manager.createDate(Date.parse('2026-06-30T20:00Z'));
    await manager.addConditionReport(formerHome, { createdAt });
    await manager.createTenant({ user: { uid, email, password } });
    const { text } = await shareFromDeletionScreen(formerHome, /Apt 1A.*A PDF dated Jul 1, 2026/);
    expect(text).toMatch(/Jul 1, 2026 at 5:00/);
  });

  test('shares the comparison of a home that has both reports', async () => {
    const tenant = await manager.createTenant();
    await manager.addConditionReport(tenant);
    await manager.addConditionReport(tenant, { kind: 'move_out' });
    await manager.addRequest(tenant);
    const { text } = await shareFromDeletionScreen(tenant, /^Save your comparison first/);
    expect(text).toContain('Kitchen sink is leaking');
  });
});
