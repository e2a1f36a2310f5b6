import { z } from 'zod';
import { idField } from '../domain/fields.ts';
import { FORMAT_VERSION } from '../domain/syncProtocol.ts';
import type { FileBody } from './defineEndpoint.ts';

/** What an HTML form submits. */
export const FORM_BODY: FileBody = {
  contentTypes: ['application/x-www-form-urlencoded'],
  maxBytes: 4096,
};

export const idParamsSchema = z.object({ id: idField });

export const formatHeadersSchema = z.object({
  'x-format-version': z.coerce
    .number()
    .int()
    .positive()
    .optional()
    .meta({
      description: `The shape of rows and payloads that the client knows. Any value but ${FORMAT_VERSION} is refused.`,
    }),
});

export const memberHeadersSchema = formatHeadersSchema.extend({
  'x-member-id': z.uuid().optional().meta({
    description:
      "The membership that the phone's data belongs to. With it, queued writes cannot reach a business that the user joined later.",
  }),
});
