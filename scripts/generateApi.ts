// Writes server/openapi.json and the app's client. With --check, fails if either was outdated.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { format, resolveConfig } from 'prettier';

import { findServerPython, serverDirectory } from './serverEnvironment';

const schemaPath = 'server/openapi.json';
const clientPath = 'src/api/generated.ts';
const constraintKeywords = ['minLength', 'maxLength', 'maxItems', 'minimum', 'maximum', 'default'];

interface OpenApiDocument {
  components: { schemas: Record<string, { properties?: Record<string, object> }> };
}

/** Collects the bounds and defaults of request fields, so that forms do not repeat them. */
function collectConstraints(document: OpenApiDocument): Record<string, Record<string, object>> {
  const constraints: Record<string, Record<string, object>> = {};
  for (const [schemaName, { properties = {} }] of Object.entries(document.components.schemas)) {
    if (!schemaName.endsWith('Request')) continue;
    for (const [fieldName, field] of Object.entries(properties)) {
      const entries = Object.entries(field).filter(([key]) => constraintKeywords.includes(key));
      if (entries.length === 0) continue;
      constraints[schemaName] = {
        ...constraints[schemaName],
        [fieldName]: Object.fromEntries(entries),
      };
    }
  }
  return constraints;
}

async function generateClient(document: OpenApiDocument): Promise<string> {
  const endpoints = await generateEndpoints({
    schemaFile: schemaPath,
    apiFile: '@/api/baseApi',
    apiImport: 'baseApi',
    exportName: 'generatedApi',
    hooks: true,
    useUnknown: true,
    // RTK Query caches no mutation. The chat slice stores pages, and drops removed messages.
    endpointOverrides: [{ pattern: 'listMessages', type: 'mutation' }],
  });
  const source = `// Generated from ${schemaPath} by \`npm run generate:api\`. Do not edit.
    ${endpoints}
    export const constraints = ${JSON.stringify(collectConstraints(document))} as const;`;
  return format(source, { ...(await resolveConfig(clientPath)), filepath: clientPath });
}

/** Returns whether `content` differs from what the file held. */
function updateFile(filePath: string, content: string): boolean {
  const isOutdated = !existsSync(filePath) || readFileSync(filePath, 'utf8') !== content;
  if (isOutdated) writeFileSync(filePath, content);
  return isOutdated;
}

async function main(): Promise<void> {
  const schema = execFileSync(findServerPython(), ['-m', 'dev.openapi'], {
    cwd: serverDirectory,
    encoding: 'utf8',
  });
  const wasSchemaOutdated = updateFile(schemaPath, schema);
  const wasClientOutdated = updateFile(clientPath, await generateClient(JSON.parse(schema)));
  if (process.argv.includes('--check') && (wasSchemaOutdated || wasClientOutdated)) {
    console.error(`${schemaPath} or ${clientPath} was outdated. Commit the regenerated files.`);
    process.exit(1);
  }
}

void main();
