import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openApi.ts';
import { API_ROUTES } from '../src/routes.ts';

const document = JSON.stringify(createOpenApiDocument(API_ROUTES), null, 2);
await writeFile(new URL('../openapi.json', import.meta.url), `${document}\n`);
