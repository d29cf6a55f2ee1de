/** What a user does on any screen. */
import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

// React Query notifies in a zero-delay timer, which fake timers run after 1 ms if set during a tick.
export function waitForReply() {
  return advanceTime(1);
}

export async function pressElement(element) {
  fireEvent.press(element);
  await waitForReply();
}

export async function pressButton(name) {
  await pressElement(screen.getByRole('button', { name }));
}

/** `group` is the label of a row of segments. */
export async function selectSegment(group, name) {
  await pressElement(within(screen.getByLabelText(group)).getByRole('tab', { name }));
}

export async function scrollToEnd() {
  fireEvent(screen.getByTestId('record-list'), 'endReached');
  await waitForReply();
}
