import concurrently from 'concurrently';
import { existsSync } from 'node:fs';

if (existsSync('.env')) process.loadEnvFile('.env');

// DEV_HOST is this computer's address on the network that a phone shares with it.
const host = process.env.DEV_HOST ?? '127.0.0.1';
const isExposed = host !== '127.0.0.1';
const apiUrl = `http://${host}:8000`;
const expoHost = isExposed ? '--lan' : '--localhost';

Object.assign(process.env, {
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  PUBLIC_URL: apiUrl,
  EXPO_PUBLIC_API_URL: apiUrl,
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  BROWSER: 'none',
});

console.log(`
  Browser preview   http://localhost:8082
  API               ${apiUrl}
  Sent messages     ${apiUrl}/dev/outbox
  Metro (phone)     http://${host}:8081
  Test logins       dev/README.md
`);

const python = 'poetry -C server run';
const { result } = concurrently(
  [
    {
      name: 'api',
      command: `${python} uvicorn config.asgi:application --host ${isExposed ? '0.0.0.0' : host} --port 8000 --reload --no-access-log`,
    },
    {
      name: 'worker',
      command: `${python} celery --quiet -A config worker --pool threads --concurrency 4 --queues celery`,
    },
    {
      name: 'bulk',
      command: `${python} celery --quiet -A config worker --pool threads --concurrency 4 --queues bulk --hostname bulk`,
    },
    { name: 'beat', command: `${python} celery --quiet -A config beat --schedule .celerybeat` },
    { name: 'metro', command: `expo start --dev-client --port 8081 ${expoHost}` },
    { name: 'preview', command: 'expo start --web --port 8082 --localhost', cwd: 'dev' },
  ],
  { prefix: 'name', padPrefix: true, killOthersOn: ['success', 'failure'] },
);
result.catch(() => (process.exitCode = 1));
