#!/usr/bin/env node
import { Argument, program } from 'commander';
import { exitWith } from './commands/environment.js';

// Each command loads only its own code, which keeps the short ones quick.
const run =
  (file, name) =>
  async (...inputs) =>
    (await import(`./commands/${file}.js`))[name](...inputs);

program.name('lost-pet').description('Runs and manages a Lost Pet Tracking server.');

program
  .command('serve')
  .description('migrate, then serve the API, the public pages and the web app')
  .action(() => run('serve', 'serve')());

program
  .command('tags')
  .description('make tags')
  .command('mint <count>')
  .description('make unassigned tags and print one code a line')
  .option('--pdf <file>', 'write print-ready sheets')
  .option('--csv <file>', 'write a list for a tag maker')
  .option('--trial', 'allow print files for an address that works only on this network')
  .action(run('mint', 'mint'));

const roles = program.command('roles').description('manage walker and partner roles');
roles.command('list').description('show role requests').action(run('people', 'listRequests'));
roles
  .command('grant <email> <role>')
  .description('set a role: owner, walker or partner')
  .action(run('people', 'grant'));

const accounts = program.command('accounts').description('suspend or restore an account');
accounts
  .command('suspend <email>')
  .description('stop an account from sending alerts and sightings')
  .action(run('people', 'suspend'));
accounts
  .command('restore <email>')
  .description('lift a suspension')
  .action(run('people', 'restore'));

program
  .command('redemption')
  .description('open or close the conversion of points to credit')
  .addArgument(new Argument('<state>').choices(['on', 'off']))
  .action(run('redemption', 'redemption'));

program
  .command('backup <file>')
  .description('copy the embedded database while it serves')
  .action(run('backup', 'backup'));

await program.parseAsync().catch(exitWith);
