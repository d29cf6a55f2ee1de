/** What a user does on Search. */
import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

export const DEBOUNCE_MS = 300;

// React Query notifies in a zero-delay timer, which fake timers run after 1 ms if set during a tick.
function waitForReply() {
  return advanceTime(1);
}

export function getSearchField() {
  return screen.getByRole('searchbox');
}

export function typeText(text) {
  fireEvent.changeText(getSearchField(), text);
}

/** Types `text`, and waits for the debounce and for an immediate reply. */
export async function searchFor(text) {
  typeText(text);
  await advanceTime(DEBOUNCE_MS);
  await waitForReply();
}

export async function submitText(text) {
  typeText(text);
  fireEvent(getSearchField(), 'submitEditing');
  await waitForReply();
}

export async function pressElement(element) {
  fireEvent.press(element);
  await waitForReply();
}

export async function pressButton(name) {
  await pressElement(screen.getByRole('button', { name }));
}

/** `group` is the label of a row of segments in the Filter sheet. */
export async function selectSegment(group, name) {
  await pressElement(within(screen.getByLabelText(group)).getByRole('tab', { name }));
}

export async function scrollToEnd() {
  fireEvent(screen.getByTestId('record-list'), 'endReached');
  await waitForReply();
}
