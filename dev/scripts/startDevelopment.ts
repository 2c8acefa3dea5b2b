// `npm run dev`: seeds the database, then runs every process until Ctrl-C.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import concurrently from 'concurrently';

import { getPythonExecutable, PYTHON_ENVIRONMENT, ROOT_DIRECTORY } from './python';

const python = getPythonExecutable();
const host = process.env.DEV_HOST ?? '127.0.0.1';
const apiUrl = `http://${host}:8000`;

const environment = {
  ...parseEnv(readFileSync(path.join(ROOT_DIRECTORY, 'dev/dev.env'), 'utf8')),
  PUBLIC_BASE_URL: apiUrl,
  EXPO_PUBLIC_API_URL: apiUrl,
  // Expo otherwise needs the internet to start.
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  ...process.env,
  ...PYTHON_ENVIRONMENT,
};

const seedResult = spawnSync(python, ['-m', 'dev.demo'], {
  cwd: ROOT_DIRECTORY,
  env: environment,
  stdio: 'inherit',
});
if (seedResult.status !== 0) process.exit(1);

console.log(`
  App in a browser   http://localhost:8082
  App on a phone     http://${host}:8081 (in a development build)
  Back office        http://localhost:5173
  API                ${apiUrl}/api/v1/home

  Test logins        admin@lindenhill.example, editor@lindenhill.example, clerk@lindenhill.example
  Password           linden-hill-demo
`);

const COMMANDS = {
  api: `"${python}" -m tilia serve --host ${host} --port 8000`,
  worker: `"${python}" -m tilia worker`,
  weather: `"${python}" -m dev.demo.refresh_weather`,
  mail: 'tsx dev/scripts/smtpSink.ts',
  admin: 'npm start --silent --workspace admin -- --clearScreen false',
  metro: 'npm start --silent --workspace mobile -- --dev-client --port 8081',
  preview: 'npm start --silent --workspace dev/preview -- --localhost --port 8082',
};

concurrently(
  Object.entries(COMMANDS).map(([name, command]) => ({ name, command, env: environment })),
  { cwd: ROOT_DIRECTORY, killOthersOn: ['failure'], prefixColors: 'auto', padPrefix: true },
).result.catch(() => process.exit(1));
