import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { getMetroCommand } from '../../dev/runner/metro';
import { tenant } from '../../functions/index';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_BUGSNAG_API_KEY: 'key',
};

function runScript(scriptArguments, env) {
  return spawnSync('npm', ['run', '--silent', ...scriptArguments], {
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });
}

describe('an EAS build', () => {
  test('starts when every variable is set', () => {
    expect(runScript(['eas-build-pre-install'], VARIABLES).status).toBe(0);
  });

  test.each(['', ' '])('fails and names a variable whose value is "%s"', (value) => {
    expect(
      runScript(['eas-build-pre-install'], { ...VARIABLES, EXPO_PUBLIC_FIREBASE_APP_ID: value }),
    ).toMatchObject({ status: 1, stderr: expect.stringContaining(': EXPO_PUBLIC_FIREBASE_APP_ID.') });
  });
});

describe('Metro', () => {
  test('is online for a phone, so that Expo Go can match the signed-in user', () => {
    expect(getMetroCommand({ isLan: true, port: 8081 }).env).not.toHaveProperty('EXPO_OFFLINE');
  });

  test('is offline for the browser preview', () => {
    expect(getMetroCommand({ isLan: false, port: 8081 }).env).toHaveProperty('EXPO_OFFLINE', '1');
  });
});

describe('the deploy', () => {
  let calls;
  const getTargets = (call) => call[call.indexOf('--only') + 1].split(',');

  beforeAll(() => {
    const directory = mkdtempSync(join(tmpdir(), 'porchlight-deploy-'));
    const logPath = join(directory, 'calls.log');
    writeFileSync(join(directory, 'firebase'), `#!/bin/sh\necho "$@" >> "${logPath}"\n`, { mode: 0o755 });
    runScript(['deploy', '--', '--project', 'demo-deploy'], {
      PATH: directory + delimiter + process.env.PATH,
    });
    calls = readFileSync(logPath, 'utf8')
      .trim()
      .split('\n')
      .map((line) => line.split(' '));
    rmSync(directory, { recursive: true });
  });

  test('sends the rules and indexes, then each function once', () => {
    const functionTargets = Object.keys(tenant).map((name) => `functions:tenant.${name}`);
    expect(calls.flatMap(getTargets)).toEqual(['firestore', ...functionTargets]);
  });

  test('starts at most 10 functions at a time', () => {
    expect(Math.max(...calls.map((call) => getTargets(call).length))).toBe(10);
  });

  test('never forces the deletion of an index', () => {
    expect(calls[0]).not.toContain('--force');
  });

  test('asks for at most 10 instances of a function', () => {
    expect(Math.max(...Object.values(tenant).map(({ __endpoint }) => __endpoint.maxInstances))).toBe(10);
  });
});
