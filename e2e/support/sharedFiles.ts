import { readFile } from 'node:fs/promises';

import type { AppDriver } from './appDriver';

export interface TestFile {
  name: string;
  buffer: Buffer;
}

/** Presses a button that opens the share sheet, and returns the shared file. */
export async function receiveSharedFile(
  app: AppDriver,
  buttonName: string | RegExp,
): Promise<TestFile> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton(buttonName),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Presses a button that opens the document picker, and picks `file`. */
export async function pickFile(
  app: AppDriver,
  buttonName: string | RegExp,
  file: TestFile,
): Promise<void> {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton(buttonName),
  ]);
  await chooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
}
