/** Sends the app the events that the phone's operating system would. */
import { act } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export async function setAppState(state) {
  const calls = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => calls.forEach(([, listener]) => listener(state)));
}

export async function setNetworkConnected(isConnected) {
  const calls = jest.mocked(addNetworkStateListener).mock.calls;
  await act(async () => calls.forEach(([listener]) => listener({ isConnected })));
}
