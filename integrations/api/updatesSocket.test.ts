import { createAxiosApiClient } from './axiosApiClient';
import { openUpdatesSocket } from './updatesSocket';

const UPDATES_URL = 'ws://api.example/updates';

const getSockets = () => jest.mocked(WebSocket).mock.results.map(({ value }) => value);
const getLastSocket = () => getSockets().at(-1);

/** Drops the connection and returns the milliseconds until the next attempt. */
function measureReconnectDelay() {
  const droppedAt = Date.now();
  getLastSocket().onclose();
  jest.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  globalThis.WebSocket = jest.fn(() => {
    const socket = { close: jest.fn(() => socket.onclose?.()) };
    return socket;
  });
});

afterEach(() => jest.mocked(Math.random).mockRestore());

it('connects over TLS when the API address is HTTPS', () => {
  createAxiosApiClient('https://api.example/v1/').subscribeToUpdates(jest.fn());

  expect(WebSocket).toHaveBeenCalledWith('wss://api.example/v1/updates');
});

it('passes a message to the listener', () => {
  const listener = jest.fn();
  openUpdatesSocket(UPDATES_URL, listener);

  getLastSocket().onmessage({ data: '{"source":"KC","insertedCount":3}' });

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ insertedCount: 3 }));
});

it.each(['not JSON', '{"insertedCount":"many"}'])('ignores the message %p', (data) => {
  const listener = jest.fn();
  openUpdatesSocket(UPDATES_URL, listener);

  getLastSocket().onmessage({ data });

  expect(listener).not.toHaveBeenCalled();
});

it('doubles the reconnect delay up to one minute', () => {
  openUpdatesSocket(UPDATES_URL, jest.fn());

  const delays = Array.from({ length: 8 }, measureReconnectDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

it('resets the reconnect delay once a connection opens', () => {
  openUpdatesSocket(UPDATES_URL, jest.fn());
  measureReconnectDelay();

  getLastSocket().onopen();

  expect(measureReconnectDelay()).toBe(1000);
});

it('closes the connection without reconnecting when unsubscribed', () => {
  const unsubscribe = openUpdatesSocket(UPDATES_URL, jest.fn());

  unsubscribe();
  jest.runAllTimers();

  expect(getSockets()).toHaveLength(1);
  expect(getLastSocket().close).toHaveBeenCalled();
});

it('cancels a pending reconnect when unsubscribed', () => {
  const unsubscribe = openUpdatesSocket(UPDATES_URL, jest.fn());
  getLastSocket().onclose();

  unsubscribe();
  jest.runAllTimers();

  expect(getSockets()).toHaveLength(1);
});
