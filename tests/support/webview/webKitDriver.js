import { requireProgram } from '../../../dev/runner/prerequisites.js';
import { SetupError } from '../../../dev/runner/processes.js';

const WEBKIT_DRIVER = process.env.WEBKIT_DRIVER;
const INSTALL_ADVICE =
  'The WebKit tests need `apt install webkit2gtk-driver xvfb xauth`, or WEBKIT_DRIVER=safaridriver on a Mac. To leave them out, set WEBKIT_DRIVER=none.';

export const IS_WEBKIT_EXCLUDED = WEBKIT_DRIVER === 'none';

const findProgram = (name) => requireProgram([name], INSTALL_ADVICE);

/** Returns the command line that starts the WebDriver server, without its port. */
export function findWebKitDriver() {
  if (WEBKIT_DRIVER === 'safaridriver') return [findProgram('safaridriver')];
  if (WEBKIT_DRIVER) {
    throw new SetupError(`WEBKIT_DRIVER must be safaridriver, none or unset, but is "${WEBKIT_DRIVER}".`);
  }
  const driverPath = findProgram('WebKitWebDriver');
  findProgram('xauth');
  return [findProgram('xvfb-run'), '--auto-servernum', driverPath];
}
