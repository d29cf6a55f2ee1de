/** What a user does on Search. */
import { fireEvent, screen } from '@testing-library/react-native';

import { waitForReply } from './actions';
import { advanceTime } from './renderApp';

export const DEBOUNCE_MS = 300;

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
