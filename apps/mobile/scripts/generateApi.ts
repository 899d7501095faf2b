import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { generateEndpoints } from '@rtk-query/codegen-openapi';

const SCHEMA_FILE = '../server/openapi.json';

/** Generates the RTK Query endpoints and the schema types from the server's OpenAPI file. */
async function generateApi(): Promise<void> {
  // The generator types an event stream as `string`. Declared as JSON, its event types are emitted.
  const schema = (await readFile(SCHEMA_FILE, 'utf8')).replaceAll(
    '"text/event-stream"',
    '"application/json"'
  );
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'octavo-api-'));
  try {
    const schemaFile = path.join(temporaryDirectory, 'openapi.json');
    await writeFile(schemaFile, schema);
    await generateEndpoints({
      schemaFile,
      apiFile: './src/api/baseApi.ts',
      apiImport: 'baseApi',
      outputFile: './src/api/generated.ts',
      exportName: 'api',
      encodePathParams: true,
      flattenArg: true,
      hooks: { queries: true, lazyQueries: false, mutations: false },
      useUnknown: true,
    });
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

void generateApi();
