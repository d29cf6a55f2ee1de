import path from 'node:path';

const APP_PORT = 8181;
export const API_PORT = 8100;
const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Set `E2E_APP_URL` to use an app that is already running, such as that of `npm run dev`. */
const runningAppUrl = process.env.E2E_APP_URL;

export const APP_URL = runningAppUrl ?? `http://localhost:${APP_PORT}`;
export const API_URL = runningAppUrl
  ? (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000')
  : `http://localhost:${API_PORT}`;

export const API_SERVER = {
  name: 'API',
  command: [
    'poetry -C server run python -m dev',
    `--port ${API_PORT} --database-name certradar_e2e --reset --history-days 400`,
  ].join(' '),
  cwd: PROJECT_DIRECTORY,
  url: `${API_URL}/health/ready`,
  timeout: 180_000,
  gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
};

export const APP_SERVER = {
  name: 'App',
  command: `npm run serve:web -- --listen tcp://localhost:${APP_PORT}`,
  cwd: PROJECT_DIRECTORY,
  env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', NO_UPDATE_CHECK: '1' },
  url: APP_URL,
  timeout: 600_000,
};

export const WEB_SERVERS = runningAppUrl ? [] : [API_SERVER, APP_SERVER];
