import Constants from 'expo-constants';

const DEV_API_PORT = 8000;

/** Returns `EXPO_PUBLIC_API_URL`, or in development the API on the host that served the bundle. */
export function getApiBaseUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) {
    return process.env.EXPO_PUBLIC_API_URL;
  }
  if (!__DEV__) {
    throw new Error('EXPO_PUBLIC_API_URL must be set when a release bundle is built');
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${DEV_API_PORT}`;
}
