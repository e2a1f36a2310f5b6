// Usage: npm run test:simulation -- [--seeds 5] [--first-seed 1] [--steps 100] [--workers N] [--trace] [--bail]
import cluster from 'node:cluster';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { startBackend } from './backend';
import { runSeed, type SeedResult } from './runSeed';

/** Starting a worker's server costs as much as several seeds. */
const MIN_SEEDS_PER_WORKER = 10;

/** A larger young generation, in a worker and its server, needs fewer garbage collections. */
const WORKER_ENVIRONMENT = {
  NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`,
};

const { values: options } = parseArgs({
  options: {
    seeds: { type: 'string', default: '5' },
    'first-seed': { type: 'string', default: '1' },
    steps: { type: 'string', default: '100' },
    workers: { type: 'string', default: String(availableParallelism()) },
    bail: { type: 'boolean', default: false },
    trace: { type: 'boolean', default: false },
  },
});
const countSchema = z.coerce.number().int().positive();
const seedCount = countSchema.parse(options.seeds);
const firstSeed = countSchema.parse(options['first-seed']);
const stepCount = countSchema.parse(options.steps);
const workerCount = Math.min(
  countSchema.parse(options.workers),
  Math.ceil(seedCount / MIN_SEEDS_PER_WORKER),
);

/** Each worker has its own server and database, because a server has one clock. */
async function runWorker(workerIndex: number): Promise<void> {
  // After Ctrl+C, the loop ends and the temporary database is still dropped.
  let endOffset = seedCount;
  process.on('SIGINT', () => (endOffset = 0));
  const backend = await startBackend();
  try {
    for (let offset = workerIndex; offset < endOffset; offset += workerCount) {
      const result = await runSeed(backend, firstSeed + offset, stepCount);
      process.send?.(result);
      if (options.bail && result.violations.length > 0) break;
    }
  } finally {
    await backend.stop();
    cluster.worker?.disconnect();
  }
}

function printResult({ seed, violations, events }: SeedResult): void {
  if (options.trace) for (const { event, detail = '' } of events) console.log(event, detail);
  if (violations.length === 0) return;
  console.log(
    `Seed ${seed} failed. Replay: --first-seed ${seed} --seeds 1 --steps ${stepCount} --trace`,
  );
  for (const violation of violations) console.log(`  ${violation}`);
}

async function runPrimary(): Promise<void> {
  const eventCounts: Record<string, number> = {};
  let passedCount = 0;
  process.on('SIGINT', () => console.log('Stopping the workers'));
  cluster.on('message', (_, result: SeedResult) => {
    printResult(result);
    if (result.violations.length === 0) passedCount += 1;
    for (const { event } of result.events) eventCounts[event] = (eventCounts[event] ?? 0) + 1;
  });
  await Promise.all(
    Array.from({ length: workerCount }, () => once(cluster.fork(WORKER_ENVIRONMENT), 'disconnect')),
  );

  console.table(Object.fromEntries(Object.entries(eventCounts).sort()));
  console.log(`${passedCount} of ${seedCount} seeds passed in ${Math.round(process.uptime())} s`);
  process.exitCode = passedCount === seedCount ? 0 : 1;
}

void (cluster.worker ? runWorker(cluster.worker.id - 1) : runPrimary());
