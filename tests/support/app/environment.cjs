const { TestEnvironment } = require('jest-environment-node');

/** Gives the React Native sandbox Node's fetch, and a manager console that runs outside it. */
module.exports = class AppEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.customExportConditions = ['node', 'require', 'react-native'];
    // Jest runs setupFiles before setup(), so this is assigned in the constructor.
    this.global.nodeFetch = fetch;
  }

  async setup() {
    await super.setup();
    const { createManagerConsole } = require('../../../dev/manager/console.js');
    const { getWorkerProfile } = require('../../../dev/profiles.js');
    const profile = getWorkerProfile(process.env.JEST_WORKER_ID);
    await require('../../../dev/runner/emulators.js').clearFirestore(profile);
    this.global.managerConsole = { ...createManagerConsole(profile), profile };
  }

  async teardown() {
    await this.global.managerConsole?.firestore.terminate();
    await super.teardown();
  }
};
