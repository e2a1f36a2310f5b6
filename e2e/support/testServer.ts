import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { getBusinessDate } from '@domain/dates';
import axios from 'axios';

const BACKEND_DIRECTORY = path.resolve(__dirname, '../../backend');

interface PushMessage {
  memberIds: string[];
  title: string;
  body: string;
}

export interface TestServer {
  url: string;
  /** The difference between the server's clock and this computer's. */
  getClockOffsetMs(): number;
  getNow(): Date;
  getToday(): string;
  /** Sets the clock of the server and of every open app. `time` is in India, and keeps running. */
  setDate(date: string, time?: string): Promise<void>;
  addClockListener(listener: () => Promise<void>): () => void;
  getSignInCode(phone: string): Promise<string>;
  listPushes(): Promise<PushMessage[]>;
  runJob(jobName: string): Promise<void>;
  seedSampleDairy(): Promise<void>;
  stop(): Promise<void>;
}

async function spawnServer(): Promise<Pick<TestServer, 'url' | 'stop'>> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/testMain.ts'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  process.once('exit', () => child.kill());

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const listeningUrl = /listening on (\S+)/.exec(line)?.[1];
      if (listeningUrl) resolve(listeningUrl);
      else console.log(line);
    });
    void exit.then(([code]) => reject(new Error(`The test server exited with code ${code}`)));
  });
  return {
    url,
    async stop() {
      child.kill();
      await exit;
    },
  };
}

/** Starts the real server in its own process, on a free port and a temporary database. */
export async function startTestServer(): Promise<TestServer> {
  const { url, stop } = await spawnServer();
  const control = axios.create({ baseURL: `${url}/dev`, proxy: false });
  const clockListeners = new Set<() => Promise<void>>();
  let clockOffsetMs = 0;
  const getNow = (): Date => new Date(Date.now() + clockOffsetMs);

  return {
    url,
    stop,
    getNow,
    getClockOffsetMs: () => clockOffsetMs,
    getToday: () => getBusinessDate(getNow()),
    async setDate(date, time = '06:00') {
      const now = `${date}T${time}:00+05:30`;
      await control.put('/clock', { now });
      clockOffsetMs = Date.parse(now) - Date.now();
      await Promise.all([...clockListeners].map((listener) => listener()));
    },
    addClockListener(listener) {
      clockListeners.add(listener);
      return () => clockListeners.delete(listener);
    },
    getSignInCode: async (phone) => (await control.get(`/codes/${phone}`)).data.code,
    listPushes: async () => (await control.get('/pushes')).data.items,
    runJob: (jobName) => control.post(`/jobs/${jobName}`),
    seedSampleDairy: () => control.post('/seed'),
  };
}
