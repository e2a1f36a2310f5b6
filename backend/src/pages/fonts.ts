import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { z } from 'zod';
import { defineEndpoint } from '../http/defineEndpoint.ts';

const FONT_CONTENT_TYPE = 'font/ttf';
const FONT_FILES = {
  'mukta-400.ttf': '@expo-google-fonts/mukta/400Regular/Mukta_400Regular.ttf',
  'mukta-800.ttf': '@expo-google-fonts/mukta/800ExtraBold/Mukta_800ExtraBold.ttf',
};

const resolvePackageFile = createRequire(import.meta.url).resolve;

/** Pages load their fonts from this server, so that no third party sees who opens them. */
export const fontEndpoints = [
  defineEndpoint({
    method: 'get',
    path: '/fonts/:fileName',
    operationId: 'getFont',
    summary: 'Get a font of the web pages',
    access: 'public',
    params: z.object({ fileName: z.enum(['mukta-400.ttf', 'mukta-800.ttf']) }),
    response: { contentTypes: [FONT_CONTENT_TYPE] },
    handle: async ({ params }) => ({
      contentType: FONT_CONTENT_TYPE,
      content: await readFile(resolvePackageFile(FONT_FILES[params.fileName])),
      headers: { 'Cache-Control': 'public, max-age=31536000, immutable' },
    }),
  }),
];
