import { act } from '@testing-library/react-native';

import { searchTabActions } from '@/stores/searchStore';
import { buildSearchPage } from '@/test/builders/search';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { renderApp } from '@/test/renderApp';

/** Starts the app on the Search tab, and returns its fake `ApiClient`. */
export async function renderSearch(handlers = {}) {
  // A restart in a test keeps module state, which a real one loses.
  act(searchTabActions.resetSearch);
  const apiClient = createFakeApiClient(handlers);
  await renderApp({ apiClient, initialUrl: '/search' });
  return apiClient;
}

/** Like `renderSearch`, with a server that answers every search with the same page. */
export function renderSearchWithPage(pageOverrides) {
  return renderSearch({ searchCertifications: () => buildSearchPage(pageOverrides) });
}

export function getLastRequest(apiClient) {
  return apiClient.searchCertifications.mock.lastCall[0];
}
