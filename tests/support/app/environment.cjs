const { once } = require('node:events');
const { request } = require('node:http');
const { setTimeout } = require('node:timers/promises');
const { TestEnvironment } = require('jest-environment-node');

const POLL_INTERVAL_MS = 50;
const INTL_CLASSES_MISSING_FROM_HERMES = ['PluralRules', 'ListFormat', 'Locale'];

/** Resolves once the triggers of the deletions, and of any earlier test, have been dispatched. */
async function clearFirestore({ firestore, profile: { projectId, ports } }) {
  const url = `http://127.0.0.1:${ports.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  // A new connection, because fetch's pool outlives a test file and can hold one that the emulator has closed.
  const [response] = await once(request(url, { method: 'DELETE', agent: false }).end(), 'response');
  await once(response.resume(), 'end');
  // Triggers are dispatched in order, and the one for a new charge writes to it.
  const marker = await firestore.collection('charges').add({});
  while (!(await marker.get()).get('isUnreconciled')) await setTimeout(POLL_INTERVAL_MS);
}

/** Gives the React Native sandbox Node's fetch, and a manager console that runs outside it. */
module.exports = class AppEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.customExportConditions = ['node', 'require', 'react-native'];
    // Jest runs setupFiles before setup(), so this is assigned in the constructor.
    this.global.nodeFetch = fetch;
    for (const name of INTL_CLASSES_MISSING_FROM_HERMES) delete this.global.Intl[name];
  }

  async setup() {
    await super.setup();
    const { createManagerConsole } = require('../../../dev/manager/console.js');
    const { getWorkerProfile } = require('../../../dev/profiles.js');
    const profile = getWorkerProfile(process.env.JEST_WORKER_ID);
    // The Admin SDK rejects a Date that the sandbox constructed.
    const createDate = (milliseconds) => new Date(milliseconds);
    this.global.managerConsole = { ...createManagerConsole(profile), profile, createDate };
    await clearFirestore(this.global.managerConsole);
  }

  async teardown() {
    await this.global.managerConsole?.firestore.terminate();
    await super.teardown();
  }
};
