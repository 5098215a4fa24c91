import { writeFileSync } from 'node:fs';
import { createOpenApiDocument } from './document';

writeFileSync(
  new URL('../../docs/openapi.json', import.meta.url),
  JSON.stringify(createOpenApiDocument()),
);
