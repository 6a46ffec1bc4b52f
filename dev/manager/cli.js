import { Command } from 'commander';
import { LOOPBACK_HOST, PROFILES } from '../profiles.js';
import { addChargeCommands } from './commands/charges.js';
import { addJobCommands } from './commands/jobs.js';
import { addPaymentCommands } from './commands/payments.js';
import { addReportCommands } from './commands/reports.js';
import { addRequestCommands } from './commands/requests.js';
import { addTenancyCommands } from './commands/tenancies.js';
import { createManagerConsole } from './console.js';

const profile = PROFILES[process.env.PORCHLIGHT_PROFILE ?? 'dev'];
const program = new Command('npm run manager --')
  .description(
    'Acts as the manager, the payment provider and the scheduler.\n<tenant> is an email or the part before the @. An <id> can be shortened to its first characters.',
  )
  .hook('preAction', () =>
    fetch(`http://${LOOPBACK_HOST}:${profile.ports.hub}`).catch(() =>
      program.error('The emulators are not running. Start them with npm run dev.'),
    ),
  );

const context = {
  profile,
  manager: createManagerConsole(profile),
  addCommand: (signature, description) => program.command(signature).description(description),
};
addTenancyCommands(context);
addRequestCommands(context);
addReportCommands(context);
addChargeCommands(context);
addPaymentCommands(context);
addJobCommands(context);

try {
  await program.parseAsync();
} catch (error) {
  program.error(error.message);
}
process.exit();
