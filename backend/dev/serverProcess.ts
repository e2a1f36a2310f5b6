import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import supertest from 'supertest';
import type { Environment } from './dependencies.ts';

export interface ServerProcess {
  url: string;
  outputLines: string[];
  sendSignal: (signal: NodeJS.Signals) => void;
  /** Resolves with the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

export interface TestServerProcess extends ServerProcess {
  /** Sets the clock to `time` (HH:mm) in Asia/Kolkata, from which it runs on. */
  setDate: (date: string, time?: string) => Promise<void>;
  runJob: (jobName: string) => Promise<void>;
  getLastCode: (phone: string) => Promise<string>;
  getPeakMegabytes: () => Promise<number>;
}

function waitForUrl(
  child: ChildProcessByStdio<null, Readable, Readable>,
  outputLines: string[],
): Promise<string> {
  return new Promise((resolve, reject) => {
    for (const output of [child.stdout, child.stderr]) {
      createInterface(output).on('line', (line) => {
        outputLines.push(line);
        const url = /listening on (http:[/\d.:]+)/.exec(line)?.[1];
        if (url) resolve(url);
      });
    }
    child.on('close', (exitCode) =>
      reject(new Error(`server exited with ${exitCode}: ${outputLines.join('\n')}`)),
    );
  });
}

/** `entryPath` is relative to the backend directory. Resolves once the server is listening. */
export async function spawnServer(
  entryPath: string,
  environment: Environment,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'close').then(() => process.off('exit', killChild));
  const outputLines: string[] = [];

  return {
    url: await waitForUrl(child, outputLines),
    outputLines,
    sendSignal: (signal) => child.kill(signal),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}

export async function spawnTestServer(
  databaseUrl: string,
  environment: Environment = {},
): Promise<TestServerProcess> {
  const server = await spawnServer('dev/testMain.ts', {
    SHARED_DATABASE_URL: databaseUrl,
    ...environment,
  });
  const control = supertest(server.url);

  return {
    ...server,
    async setDate(date, time = '06:00') {
      await control
        .put('/dev/clock')
        .send({ now: `${date}T${time}:00+05:30` })
        .expect(204);
    },
    async runJob(jobName) {
      await control.post(`/dev/jobs/${jobName}`).expect(204);
    },
    getLastCode: async (phone) => (await control.get(`/dev/codes/${phone}`).expect(200)).body.code,
    getPeakMegabytes: async () => (await control.get('/dev/memory').expect(200)).body.peakMegabytes,
  };
}
