import { act, screen } from '@testing-library/react-native';

import { buildHome } from '@/test/builders/home';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { advanceTime, renderApp } from '@/test/renderApp';

/** Opens Home on a reply with `homeFields`, lets it load, and returns the fake client. */
export async function renderHome(homeFields = {}, handlers = {}) {
  const apiClient = createFakeApiClient({ getHome: () => buildHome(homeFields), ...handlers });
  await renderApp({ apiClient });
  await advanceTime(1000);
  return apiClient;
}

export async function pullToRefresh() {
  await act(async () => screen.getByTestId('home').props.refreshControl.props.onRefresh());
}
