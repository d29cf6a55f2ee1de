import { getApiBaseUrl } from './apiBaseUrl';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.0.2.7:8081' } }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  globalThis.__DEV__ = true;
});

it('uses EXPO_PUBLIC_API_URL when it is set', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example';

  expect(getApiBaseUrl()).toBe('https://api.example');
});

it('uses the host that served the bundle in development', () => {
  expect(getApiBaseUrl()).toBe('http://192.0.2.7:8000');
});

it('names the missing setting in a release', () => {
  globalThis.__DEV__ = false;

  expect(getApiBaseUrl).toThrow('EXPO_PUBLIC_API_URL must be set');
});
