import { writeFile } from 'node:fs/promises';
import { endpoints } from '../src/endpoints.ts';
import { buildOpenApiDocument } from '../src/http/openApi.ts';

const document = JSON.stringify(buildOpenApiDocument(endpoints), null, 2);
await writeFile(new URL('../openapi.json', import.meta.url), `${document}\n`);
