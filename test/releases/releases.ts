import * as release10 from './expectedValues/1.0';
import * as release11 from './expectedValues/1.1';
import { restoreRelease, type RestoredRelease } from './restore';

/** The captured releases, oldest first. */
export const RELEASES = ['1.0', '1.1'];

export const EXPECTED_VALUES = { '1.0': release10, '1.1': release11 };

/** Defines the tests only if `release` is `firstRelease`, whose capture has their data, or later. */
export function describeSince(
  firstRelease: string,
  release: string,
  defineTests: () => void,
): void {
  if (release.localeCompare(firstRelease, 'en', { numeric: true }) >= 0)
    describe(`with the data that ${firstRelease} added`, defineTests);
}

/** The returned object is filled before the enclosing block's tests, which share it. */
export function setUpRelease(
  release: string,
  prepare?: (restored: RestoredRelease) => Promise<void>,
): Partial<RestoredRelease> {
  const shared: Partial<RestoredRelease> = {};
  beforeAll(async () => {
    const restored = Object.assign(shared, await restoreRelease(release));
    await restored.syncPhones();
    await prepare?.(restored);
  });
  afterAll(() => shared.stop?.());
  return shared;
}
