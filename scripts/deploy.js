import { execFileSync } from 'node:child_process';
import { parseArgs } from 'node:util';

// Usage: npm run deploy -- --project <project-id>

// The Firebase CLI starts up to 40 functions at once, which exceeds a new project's Cloud Run CPU quota.
const BATCH_SIZE = 10;

const { project } = parseArgs({ options: { project: { type: 'string' } } }).values;
if (!project) {
  console.error('Missing option: --project <project-id>');
  process.exit(1);
}

function runDeploy(...deployArguments) {
  execFileSync('firebase', ['deploy', '--project', project, ...deployArguments], { stdio: 'inherit' });
}

const { tenant } = await import('../functions/index.js');
const targets = Object.keys(tenant).map((name) => `functions:tenant.${name}`);

runDeploy('--only', 'firestore');
for (let index = 0; index < targets.length; index += BATCH_SIZE) {
  // --force accepts the triggers' retry policy. Named targets keep it from deleting any other function.
  runDeploy('--only', targets.slice(index, index + BATCH_SIZE).join(','), '--force');
}
