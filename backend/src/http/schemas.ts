import { z } from 'zod';
import { idField } from '../domain/fields.ts';

export const idParamsSchema = z.object({ id: idField });

export const memberHeadersSchema = z.object({
  'x-member-id': z.uuid().optional().meta({
    description:
      "The membership that the phone's data belongs to. With it, queued writes cannot reach a business that the user joined later.",
  }),
});
