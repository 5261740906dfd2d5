import {
  createTemporaryDatabaseUrl,
  dropDatabase,
  migrateDatabase,
  runDatabaseCommand,
} from '../dev/stack/database';
import { runScript } from '../dev/stack/run-script';
import { DATABASE_URL } from '../dev/stack/start-server';

/** Fails if the schema that the migrations build differs from the SQLAlchemy models. */
async function checkMigrations(): Promise<void> {
  const databaseUrl = createTemporaryDatabaseUrl(DATABASE_URL);
  try {
    await migrateDatabase(databaseUrl);
    await runDatabaseCommand(databaseUrl, ['alembic', 'check']);
  } finally {
    await dropDatabase(databaseUrl);
  }
}

runScript(checkMigrations);
