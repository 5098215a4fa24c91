import { execFileSync } from 'node:child_process';
import openApiFile from '../../docs/openapi.json';
import { createOpenApiDocument } from '../../scripts/openapi/document';
import { operations } from '../../scripts/openapi/operations';
import { routes } from '../src/routes';

it('has a current docs/openapi.json (run `npm run openapi` if not)', () => {
  expect(openApiFile).toEqual(createOpenApiDocument());
});

it('is valid OpenAPI 3.1', () => {
  const output = execFileSync(
    'npx',
    ['--no', 'validate-api', 'docs/openapi.json'],
    {
      cwd: `${__dirname}/../..`,
    },
  );

  expect(JSON.parse(output)).toEqual({ valid: true });
});

it('has no summary for a route that no longer exists', () => {
  expect(Object.keys(operations)).toHaveLength(routes.length);
});
