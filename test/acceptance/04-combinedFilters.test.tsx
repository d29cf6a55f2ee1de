import { screen } from '@testing-library/react-native';

import { addDays } from '@/domain/dates';
import { pressButton, selectSegment } from '@/test/actions';
import { buildCertification } from '@/test/builders/certification';
import { TODAY } from '@/test/clock';
import { createFakeApiClient } from '@/test/fakeApiClient';
import { createSearchHandler } from '@/test/fakeSearch';
import { renderApp } from '@/test/renderApp';

it('shows the empty state when no record is both from RRA and within 1 month', async () => {
  const searchCertifications = createSearchHandler([
    buildCertification({ id: 'phone', source: 'RRA', certDate: addDays(TODAY, -40) }),
    buildCertification({ id: 'charger', source: 'KC', certDate: addDays(TODAY, -10) }),
  ]);
  await renderApp({
    apiClient: createFakeApiClient({ searchCertifications }),
    initialUrl: '/search',
  });

  await pressButton('Filters');
  await selectSegment('Source', 'RRA radio');
  await selectSegment('Period', '1 month');
  await pressButton('Apply');

  expect(screen.queryByTestId('record-row')).not.toBeOnTheScreen();
  expect(screen.getByText('No matching certifications.')).toBeOnTheScreen();
  expect(screen.getByText('Try part of the model name or clear filters.')).toBeOnTheScreen();
});
