import { readFile } from 'node:fs/promises';
import { TEST_PASSWORD } from '../seed/logins.js';

const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch'];

const escapePattern = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** A string matches a whole accessible name, or its first comma-separated part. */
const toNamePattern = (name) =>
  typeof name === 'string' ? new RegExp(`^${escapePattern(name)}(,|$)`) : name;

/** Operates the browser preview by accessible names, as a tenant would. */
export function createAppDriver(page) {
  const getControl = (name) =>
    CONTROL_ROLES.map((role) => page.getByRole(role, { name: toNamePattern(name) }))
      .reduce((left, right) => left.or(right))
      .last();
  const getText = (text) =>
    page
      .getByText(text, { exact: typeof text === 'string' })
      .filter({ visible: true })
      .last();
  const getField = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  const press = (name) => getControl(name).click();

  async function fill(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) await getField(label).fill(value);
  }

  return {
    page,
    getControl,
    getText,
    getField,
    press,
    fill,
    waitForText: (text) => getText(text).waitFor(),
    openTab: (name) => page.getByRole('tab', { name: toNamePattern(name) }).click(),

    async signIn({ email }) {
      await press('Sign in');
      await fill({ Email: email, Password: TEST_PASSWORD });
      await press('Sign in');
    },

    /** `files` are paths, or `{ name, mimeType, buffer }` objects. */
    async chooseFiles(controlName, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(controlName)]);
      await chooser.setFiles(files);
    },

    /** Presses a control that shares a file, and resolves to the file. */
    async readSharedFile(controlName) {
      const [download] = await Promise.all([page.waitForEvent('download'), press(controlName)]);
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },
  };
}
