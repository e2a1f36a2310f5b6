import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listCoverageGaps } from './coverage';
import { restoreOfflinePhone } from './restore';

describe("listCoverageGaps, on release 1.0's capture", () => {
  let gaps;
  beforeAll(async () => {
    gaps = await listCoverageGaps(
      readFileSync(path.join(__dirname, '1.0/server.sql'), 'utf8'),
      await restoreOfflinePhone('1.0', 'owner'),
      await restoreOfflinePhone('1.0', 'staff'),
    );
  });

  it.each([
    'PostgreSQL table public.devices',
    'SQLite table suppliers',
    'queued expense item',
    'retained payment item',
    'in-review product item',
  ])('reports the missing %s', (gap) => {
    expect(gaps).toContain(gap);
  });

  it.each([
    'PostgreSQL table public.payments',
    'SQLite table customers',
    'queued payment item',
    'rejected product item',
    'in-review payment item',
  ])('does not report the captured %s', (gap) => {
    expect(gaps).not.toContain(gap);
  });
});
