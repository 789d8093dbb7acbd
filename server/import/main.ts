import { readConfig } from '../config';
import { runMigrations } from '../database/migrate';
import { createPool, formatDatabaseUrl } from '../database/pool';
import { importRegion } from './importRegion';
import { formatProgressEvent } from './progress';

const USAGE_EXIT_CODE = 2;

async function runImport(regionDirectory: string): Promise<void> {
  const { databaseUrl, staticDirectory } = readConfig();
  const pool = createPool(databaseUrl);
  try {
    await runMigrations(pool).catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `cannot prepare the database at ${formatDatabaseUrl(databaseUrl)} ` +
          `(${error.message || error.code}); set DATABASE_URL to PostgreSQL with PostGIS`,
      );
    });
    const region = await importRegion({
      pool,
      regionDirectory,
      staticDirectory,
      reportProgress: (event) => console.log(formatProgressEvent(event)),
    });
    console.log(`Imported region ${region.name}. Its static files are in ${staticDirectory}.`);
  } finally {
    await pool.end();
  }
}

const [regionDirectory, ...extraArguments] = process.argv.slice(2);
if (regionDirectory === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run region:import -- DIRECTORY');
  process.exitCode = USAGE_EXIT_CODE;
} else {
  runImport(regionDirectory).catch((error: Error) => {
    console.error(`Import failed: ${error.message}`);
    process.exitCode = 1;
  });
}
