import { randomUUID } from 'node:crypto';
import { open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

/**
 * Returns the content that `fillFile` wrote. Memory stays flat at any size, and a slow download
 * holds neither a database connection nor a worker thread.
 */
export async function createTemporaryFile(
  fillFile: (path: string) => Promise<void>,
): Promise<Readable> {
  const path = join(tmpdir(), `pheri-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    await fillFile(path);
    return file.createReadStream();
  } catch (error) {
    await file.close();
    throw error;
  } finally {
    // An open file stays readable after its name is removed.
    await rm(path, { force: true });
  }
}

/** Never creates the file, so a thread that is being terminated leaves none behind. */
export function fillTemporaryFile(
  path: string,
  chunks: AsyncIterable<string | Uint8Array>,
): Promise<void> {
  return writeFile(path, chunks, { flag: 'r+' });
}
