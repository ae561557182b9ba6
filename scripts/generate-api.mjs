// Writes the server's OpenAPI document and the TypeScript types generated from it.
// With --check, writes nothing and exits with status 1 if either file is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const openapiDocument = execFileSync(
  'poetry',
  '-C apps/server run flask --app chalkline.app:create_api openapi --indent 2'.split(' '),
  { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] },
);
const declarations = await openapiTS(openapiDocument, { defaultNonNullable: false });
const contentByPath = {
  'apps/server/openapi.json': openapiDocument,
  'packages/api/src/generated/schema.d.ts': COMMENT_HEADER + astToString(declarations),
};

for (const [path, content] of Object.entries(contentByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is stale: run "npm run generate:api".`);
    process.exitCode = 1;
  }
}
