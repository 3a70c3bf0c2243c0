// Writes openapi.json and the app's API types. With --check, fails if either is stale.
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import openapiTS, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';
import { openApiDocument } from '../src/openapi/document.js';

const documentJson = JSON.stringify(openApiDocument);
const types = astToString(await openapiTS(documentJson, { defaultNonNullable: false }));
const contentByPath = {
  '../openapi.json': documentJson,
  '../../src/sync/apiSchema.d.ts': `// Generated from server/openapi.json by \`npm run api:generate\` in server/.\n\n${types}`,
};

for (const [relativePath, source] of Object.entries(contentByPath)) {
  const filepath = fileURLToPath(new URL(relativePath, import.meta.url));
  const content = await format(source, { ...(await resolveConfig(filepath)), filepath });
  if (!process.argv.includes('--check')) {
    await writeFile(filepath, content);
  } else if (content !== (await readFile(filepath, 'utf8'))) {
    console.error(`${filepath} is stale. Run "npm run api:generate" in server/.`);
    process.exitCode = 1;
  }
}
