import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

/** The address at which a phone on the same Wi-Fi reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.entries(networkInterfaces())
    .filter(([name]) => !/^(docker|br-|veth|virbr|vmnet|utun|vEthernet)/.test(name))
    .flatMap(([, interfaceAddresses]) => interfaceAddresses ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

const serverPort = process.env.PORT ?? '3000';
const metroPort = process.env.METRO_PORT ?? '8081';
const getApiUrl = (host: string): string =>
  process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${serverPort}`;
const apiUrl = getApiUrl(getLanAddress());

console.log(`
  Browser preview    http://localhost:${metroPort}/preview.html
  Development build  http://${getLanAddress()}:${metroPort}
  API                ${apiUrl}
`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'npm run --silent dev',
      cwd: 'backend',
      env: { PORT: serverPort, PUBLIC_URL: apiUrl },
    },
    {
      name: 'app',
      command: `expo start --dev-client --port ${Number(metroPort)}`,
      env: {
        // With these defaults, Expo needs neither its own servers nor an interactive terminal.
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        ...process.env,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_PREVIEW_API_URL: getApiUrl('localhost'),
        EXPO_PUBLIC_FOLDER: 'dev/public',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

// The failed command has already printed its reason.
result.catch(() => {
  process.exitCode = 1;
});
