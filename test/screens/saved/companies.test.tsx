import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { buildCompany, buildCompanyAnalysis } from '@/test/builders/company';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { swipeRowLeft } from '@/test/gestures';
import { renderApp } from '@/test/renderApp';
import { seedSavedCompany, seedSavedRecord } from '@/test/savedItems';

const initialUrl = '/saved?segment=companies';

async function renderSavedCompanies(serverCompany) {
  const company = buildCompany(serverCompany);
  const apiClient = createFakeApiClient({
    getCompaniesByIds: () => [company],
    getCompany: () => buildCompanyAnalysis({ company }),
  });
  await renderApp({ apiClient, initialUrl });
  return apiClient;
}

it('has an empty state of its own', async () => {
  await renderApp({ initialUrl });

  expect(screen.getByText('No companies saved yet.')).toBeOnTheScreen();
});

it('lists saved companies in the second segment', async () => {
  seedSavedCompany({ name: '(주)파워온' });
  await renderApp({ initialUrl: '/saved' });

  fireEvent.press(screen.getByRole('tab', { name: 'Companies 1' }));

  expect(await screen.findByText('(주)파워온')).toBeOnTheScreen();
});

it('does not offer the export of saved records', async () => {
  seedSavedRecord();

  await renderApp({ initialUrl });

  expect(screen.queryByRole('button', { name: 'Export saved records' })).not.toBeOnTheScreen();
});

it('deletes a company on a swipe', async () => {
  seedSavedCompany({ name: '(주)파워온' });
  await renderApp({ initialUrl });

  await swipeRowLeft('(주)파워온');

  expect(screen.queryByText('(주)파워온')).not.toBeOnTheScreen();
});

it('restores a deleted company on Undo', async () => {
  seedSavedCompany({ name: '(주)파워온' });
  await renderApp({ initialUrl });
  await swipeRowLeft('(주)파워온');

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('(주)파워온')).toBeOnTheScreen();
});

it('asks to remove a company before the 101st', async () => {
  times(100, (index) => seedSavedCompany({ id: `saved-${index}` }));
  await renderApp({ initialUrl: '/companies/another' });

  fireEvent.press(await screen.findByRole('button', { name: 'Save company' }));

  expect(screen.getByText('You can save up to 100 companies. Remove one first.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save company' })).toBeOnTheScreen();
});

describe('"New since last visit"', () => {
  it('counts the records above the last seen total', async () => {
    seedSavedCompany({ totalCount: 30 });

    await renderSavedCompanies({ totalCount: 42 });

    expect(screen.getByText('New since last visit · 12')).toBeOnTheScreen();
  });

  it.each([30, 29])('is absent when the total goes from 30 to %i', async (totalCount) => {
    seedSavedCompany({ totalCount: 30 });

    await renderSavedCompanies({ totalCount });

    expect(screen.getByTestId('company-row')).not.toHaveTextContent(/New since last visit/);
  });

  it('moves the company above newer ones', async () => {
    seedSavedCompany({ id: 'poweron', totalCount: 30 });
    seedSavedCompany({ id: 'hanbit' });

    await renderSavedCompanies({ id: 'poweron', name: '파워온', totalCount: 42 });

    expect(screen.getAllByTestId('company-row')[0]).toHaveTextContent(/파워온/);
  });

  it('is reset by opening the company', async () => {
    seedSavedCompany({ totalCount: 30 });
    await renderSavedCompanies({ totalCount: 42 });
    fireEvent.press(screen.getByTestId('company-row'));
    await screen.findByRole('button', { name: 'Unsave company' });

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByTestId('company-row')).not.toHaveTextContent(/New since last visit/);
  });

  it('stays when the company fails to load', async () => {
    seedSavedCompany({ totalCount: 30 });
    const apiClient = await renderSavedCompanies({ totalCount: 42 });
    apiClient.setFailure('offline');
    fireEvent.press(screen.getByTestId('company-row'));
    await screen.findByText('No connection');

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText('New since last visit · 12')).toBeOnTheScreen();
  });
});
