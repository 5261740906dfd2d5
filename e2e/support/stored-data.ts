import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { PhoneDriver } from './phone-driver';
import type { TestAccount } from '../../dev/accounts/test-account';
import { createPythonCommand } from '../../dev/stack/commands';
import { runCommand } from '../../dev/stack/processes';
import type { ServerStack } from '../../dev/stack/server-stack';
import { unwrapResponse } from '../../src/api/client';

/** Returns everything that the server stores or replays, as text by location. */
export async function readServerStorage(stack: ServerStack, account: TestAccount) {
  const dumpCommand = createPythonCommand(['dev_server.dump_tables'], {
    DATABASE_URL: stack.databaseUrl,
  });
  const objects = readdirSync(stack.storageDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), 'latin1'));
  return {
    tables: await runCommand(dumpCommand),
    objects: objects.join(),
    logs: readFileSync(stack.logPath, 'utf8'),
    changeFeed: JSON.stringify(await unwrapResponse(account.api.GET('/changes'))),
  };
}

/** Returns everything that the app has written to the phone, as text by location. */
export function readPhoneStorage(phone: PhoneDriver) {
  return phone.evaluate(async ({ adapters: { fileSystem, sqlite }, services }) => {
    const files = [];
    for (const uri of fileSystem.listFileUris('file://')) {
      const length = fileSystem.getContent(uri).sizeBytes;
      files.push(
        uri,
        new TextDecoder().decode(await fileSystem.readBytes(uri, { offset: 0, length })),
      );
    }

    const database = await sqlite.openDatabase(
      `account-${services.session.getAccount().user.id}.db`,
    );
    const tables = await database.selectRows<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
      [],
    );
    const rows = [];
    for (const { name } of tables)
      rows.push(await database.selectRows(`SELECT * FROM ${name}`, []));

    return {
      phoneFiles: files.join(),
      phoneTables: JSON.stringify(rows),
      phoneValues: JSON.stringify(localStorage),
    };
  });
}
