import { isSchemaCurrent } from '../../db/migrate.ts';
import type { Dependencies } from '../../dependencies.ts';
import { HttpError } from '../../http/httpError.ts';

export async function checkReadiness({ database }: Dependencies): Promise<{ status: 'ok' }> {
  if (!(await isSchemaCurrent(database))) {
    throw new HttpError(503, 'SERVER_BUSY', 'database has pending migrations');
  }
  return { status: 'ok' };
}
