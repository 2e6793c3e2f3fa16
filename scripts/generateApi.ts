/** Writes server/openapi.json from the server's code, then the app's types from that file. */
import { writeFileSync } from 'node:fs';
import openapiTypeScript, { astToString } from 'openapi-typescript';
import { findPython, runPythonModule } from '../dev/stack/python';

const HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';

async function generateApi(): Promise<void> {
  const openApiJson = runPythonModule(findPython(), ['sceneway.openapi']);
  writeFileSync('server/openapi.json', openApiJson);
  const ast = await openapiTypeScript(openApiJson, {
    defaultNonNullable: false,
  });
  writeFileSync('src/api/schema.d.ts', HEADER + astToString(ast));
}

void generateApi();
