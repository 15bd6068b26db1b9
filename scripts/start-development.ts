// Usage: npm run dev -- [--lan] [--api-port N] [--app-port N]
import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';
import getPort from 'get-port';

import { EXPO_ENVIRONMENT } from './expo-environment';

const DEV_SERVER_COMMAND = 'poetry -C server run python -m dev';

const { values: options } = parseArgs({
  options: {
    lan: { type: 'boolean', default: false },
    'api-port': { type: 'string', default: '8000' },
    'app-port': { type: 'string', default: '8081' },
  },
});

function exitWithError(message: string): never {
  console.error(`Error: ${message}`);
  process.exit(1);
}

async function getFreePort(optionName: 'api-port' | 'app-port'): Promise<number> {
  const port = Number(options[optionName]);
  if (!Number.isInteger(port) || port < 1024 || port > 65535) {
    exitWithError(`--${optionName} must be between 1024 and 65535, got "${options[optionName]}"`);
  }
  if ((await getPort({ port })) !== port) {
    exitWithError(`port ${port} is in use; choose another with npm run dev -- --${optionName} N`);
  }
  return port;
}

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return (
    lanInterface?.address ?? exitWithError('--lan needs a network interface with an IPv4 address')
  );
}

async function startDevelopment(): Promise<void> {
  const apiPort = await getFreePort('api-port');
  const appPort = await getFreePort('app-port');
  const hostname = options.lan ? getLanAddress() : 'localhost';
  const apiUrl = `http://${hostname}:${apiPort}`;
  process.env.GARITA_PUBLIC_URL ??= apiUrl;

  const { status } = spawnSync(`${DEV_SERVER_COMMAND} prepare`, { shell: true, stdio: 'inherit' });
  if (status !== 0) {
    process.exit(1);
  }

  console.log(`
  App      http://${hostname}:${appPort}
  Phone    ${options.lan ? `exp://${hostname}:${appPort}` : 'restart with npm run dev -- --lan'}
  Console  ${apiUrl}/console
  API      ${apiUrl}
  Logins   dev/logins.json
`);

  // The dev API accepts the published test logins, so it stays on loopback unless --lan is given.
  const apiHost = options.lan ? '0.0.0.0' : '127.0.0.1';
  const { result } = concurrently(
    [
      {
        name: 'api',
        command: `${DEV_SERVER_COMMAND} api --host ${apiHost} --port ${apiPort} --reload`,
      },
      { name: 'worker', command: `${DEV_SERVER_COMMAND} worker` },
      {
        name: 'app',
        command: `expo start dev --port ${appPort}`,
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: apiPort },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
}

void startDevelopment();
