import { setImmediate, setTimeout } from 'node:timers/promises';
import FakeTimers from '@sinonjs/fake-timers';

/**
 * Fires the next global timer whenever `runTask` waits, which removes the in-memory database's latency and fixes the
 * order of its responses. The SDK's backoff between transaction attempts keeps the real timer, so concurrent years
 * make better use of a process.
 */
export async function runWithFakeTimers(runTask) {
  const clock = FakeTimers.withGlobal(globalThis).install({ toFake: ['setTimeout', 'clearTimeout'] });
  let isRunning = true;
  const task = runTask();
  const stopClock = () => (isRunning = false);
  task.then(stopClock, stopClock);
  while (isRunning) {
    await setImmediate();
    if (clock.countTimers() > 0) clock.next();
    else await setTimeout(1);
  }
  clock.uninstall();
  return task;
}
