import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, FlatList, Platform } from 'react-native';

import { advanceTime, renderApp } from '@/test/renderApp';

it('has the four tabs in order', async () => {
  await renderApp();

  const labels = screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);

  expect(labels).toEqual(['Home', 'Search', 'Statistics', 'Saved']);
});

it('hides while the keyboard is up', async () => {
  await renderApp();
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';

  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300 } }));

  expect(screen.queryByRole('tab', { name: 'Home' })).not.toBeOnTheScreen();
});

it('scrolls to the top when the selected tab is tapped again', async () => {
  await renderApp({ initialUrl: '/saved' });
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

  fireEvent.press(screen.getByRole('tab', { name: 'Saved' }));
  await advanceTime(100);

  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true });
});
