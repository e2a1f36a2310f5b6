import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome', 'chrome.exe'];

function findChromiumOnPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath() };
}
