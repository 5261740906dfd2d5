import { readFile, writeFile } from 'node:fs/promises';

import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { createPythonCommand } from '../dev/stack/commands';
import { runCommand } from '../dev/stack/processes';
import { runScript } from '../dev/stack/run-script';

/** With `--check`, writes nothing and fails if a generated file is stale. */
async function generateApi(): Promise<void> {
  const document = await runCommand(createPythonCommand(['app.openapi']));
  // A request field that has a default stays optional.
  const types = await generateTypes(JSON.parse(document), { defaultNonNullable: false });
  const contentsByPath = {
    'server/openapi.json': document,
    'src/api/schema.ts': COMMENT_HEADER + astToString(types),
  };

  for (const [filePath, content] of Object.entries(contentsByPath)) {
    if (!process.argv.includes('--check')) {
      await writeFile(filePath, content);
    } else if ((await readFile(filePath, 'utf8')) !== content) {
      throw new Error(`${filePath} is stale. Run: npm run generate:api`);
    }
  }
}

runScript(generateApi);
