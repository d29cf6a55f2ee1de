import { screen } from '@testing-library/react-native';

import { SavedEmptyState } from '@/components/saved/SavedEmptyState';
import { ToastHost } from '@/components/ui/ToastHost';
import { pressButton, pressElement } from '@/test/actions';
import { buildCompanyAnalysis } from '@/test/builders/company';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { renderApp } from '@/test/renderApp';

jest.mock('@/components/saved/SavedEmptyState', () => ({ SavedEmptyState: jest.fn() }));
jest.mock('@/components/ui/ToastHost', () => ({ ToastHost: jest.fn() }));

const ERROR_TITLE = 'Could not show this screen';

function throwRenderError() {
  throw new Error('render failed');
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(ToastHost).mockReset();
});

it('keeps the other tabs usable when one fails to render', async () => {
  jest.mocked(SavedEmptyState).mockImplementation(throwRenderError);
  await renderApp({ initialUrl: '/saved' });
  await screen.findByText(ERROR_TITLE);

  await pressElement(screen.getByRole('tab', { name: 'Home' }));

  expect(await screen.findByText('New today')).toBeOnTheScreen();
});

describe('a linked screen whose reply fails to render', () => {
  async function openFailingScreen() {
    const apiClient = createFakeApiClient({
      getCompany: () => buildCompanyAnalysis({ monthly: [{ month: 'invalid', rra: 1, kc: 1 }] }),
    });
    await renderApp({ apiClient, initialUrl: '/compare?first=alpha&second=beta' });
    await screen.findByText(ERROR_TITLE);
    return apiClient;
  }

  it('goes back to Home', async () => {
    await openFailingScreen();

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('loads a new reply on Retry', async () => {
    const apiClient = await openFailingScreen();
    apiClient.getCompany.mockResolvedValue(buildCompanyAnalysis());

    await pressButton('Retry');

    expect(await screen.findByText('Monthly registrations')).toBeOnTheScreen();
  });
});

it('starts again on Retry when the root layout fails to render', async () => {
  jest.mocked(ToastHost).mockImplementation(throwRenderError);
  await renderApp();
  jest.mocked(ToastHost).mockReset();

  await pressButton('Retry');

  expect(await screen.findByText('New today')).toBeOnTheScreen();
});
