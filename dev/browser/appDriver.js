import { readFile } from 'node:fs/promises';
import { TEST_PASSWORD } from '../seed/logins.js';
import { toNamePattern } from './accessibleNames.js';

const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch'];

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
  const pressControl = (name) => getControl(name).click();

  async function fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) await getField(label).fill(value);
  }

  return {
    page,
    getControl,
    getText,
    getField,
    pressControl,
    fillFields,
    waitForText: (text) => getText(text).waitFor(),
    openTab: (name) => page.getByRole('tab', { name: toNamePattern(name) }).click(),

    async signIn({ email }) {
      await pressControl('Sign in');
      await fillFields({ Email: email, Password: TEST_PASSWORD });
      await pressControl('Sign in');
    },

    /** `files` are paths, or `{ name, mimeType, buffer }` objects. */
    async chooseFiles(controlName, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(controlName)]);
      await chooser.setFiles(files);
    },

    /** Presses a control that shares a file, and resolves to the file. */
    async readSharedFile(controlName) {
      const [download] = await Promise.all([page.waitForEvent('download'), pressControl(controlName)]);
      return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
    },
  };
}
