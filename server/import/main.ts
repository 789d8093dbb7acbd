import type { Pool } from 'pg';

import { readConfig } from '../config';
import { migrateDatabase } from '../database/migrate';
import { createPool } from '../database/pool';
import { importRegion } from './importRegion';
import { formatProgressEvent } from './progress';
import { removeRegion } from './removeRegion';

const USAGE = 'Usage: npm run region:import -- DIRECTORY\n       npm run region:remove -- NAME';
const USAGE_EXIT_CODE = 2;

type Command = (pool: Pool, staticDirectory: string, argument: string) => Promise<void>;

const COMMANDS: Partial<Record<string, Command>> = {
  async import(pool, staticDirectory, regionDirectory) {
    const region = await importRegion({
      pool,
      regionDirectory,
      staticDirectory,
      reportProgress: (event) => console.log(formatProgressEvent(event)),
    });
    console.log(`Imported region ${region.name}. Its static files are in ${staticDirectory}.`);
  },
  async remove(pool, staticDirectory, name) {
    await removeRegion(pool, staticDirectory, name);
    console.log(`Removed region ${name}.`);
  },
};

async function runCommand(command: Command, argument: string): Promise<void> {
  const { databaseUrl, staticDirectory } = readConfig();
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl);
  await command(pool, staticDirectory, argument).finally(() => pool.end());
}

const [commandName = '', argument, ...extraArguments] = process.argv.slice(2);
const command = COMMANDS[commandName];
if (command === undefined || argument === undefined || extraArguments.length > 0) {
  console.error(USAGE);
  process.exitCode = USAGE_EXIT_CODE;
} else {
  runCommand(command, argument).catch((error: Error) => {
    console.error(`Cannot ${commandName} the region: ${error.message}`);
    process.exitCode = 1;
  });
}
