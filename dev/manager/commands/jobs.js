import { Argument } from 'commander';
import { JOBS } from '../../../functions/handlers/schedules.js';
import { parseTime } from '../arguments.js';

export function addJobCommands({ manager, addCommand }) {
  addCommand('run', 'run a scheduled job')
    .addArgument(new Argument('<job>').choices(Object.keys(JOBS)))
    .option('--at <time>', 'time that the job sees (default: now)', parseTime)
    .action((jobName, { at }) => manager.runJob(jobName, at));
}
