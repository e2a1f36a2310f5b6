import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { create as createAxios, type AxiosInstance } from 'axios';

/** The real server, in another process and on a temporary database. */
export interface RealServer {
  apiUrl: string;
  /** Calls the `/dev` routes. */
  control: AxiosInstance;
  listViolations(businessId: string): Promise<string[]>;
  stop(): Promise<void>;
}

function receiveMessage<Message>(child: ChildProcess): Promise<Message> {
  return new Promise((resolve, reject) => {
    const onExit = (exitCode: number): void =>
      reject(new Error(`serverMain.ts exited with ${exitCode}`));
    child.once('exit', onExit);
    child.once('message', (message) => {
      child.off('exit', onExit);
      resolve(message as Message);
    });
  });
}

export async function startServer(dumpPath?: string): Promise<RealServer> {
  const child = fork(path.join(__dirname, 'serverMain.ts'), dumpPath ? [dumpPath] : [], {
    execArgv: ['--import', 'tsx'],
  });
  const apiUrl = await receiveMessage<string>(child);
  return {
    apiUrl,
    control: createAxios({ baseURL: apiUrl, proxy: false }),
    listViolations(businessId) {
      child.send(businessId);
      return receiveMessage(child);
    },
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
