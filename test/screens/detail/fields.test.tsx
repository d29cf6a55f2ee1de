import { fireEvent, screen } from 'expo-router/testing-library';

import { renderDetail } from './renderDetail';

it.each([
  [{ source: 'RRA' }, 'RRA radio'],
  [{ certNumber: 'R-C-HBE-HBS958' }, 'R-C-HBE-HBS958'],
  [{ productName: '무선 이어폰' }, '무선 이어폰'],
  [{ modelName: 'WF-710N' }, 'WF-710N'],
  [{ companyName: '새길무역' }, '새길무역'],
  [{ manufacturer: 'Yiwu Sample Toys' }, 'Yiwu Sample Toys'],
  [{ countryOfOrigin: 'KR' }, 'South Korea'],
  [{ category: 'toy' }, 'Toys'],
  [{ agencyCategory: '어린이용품>완구' }, '어린이용품 › 완구'],
  [{ agencyCategory: '전기기기 > 냉방기 > 냉방기' }, '전기기기 › 냉방기'],
  [{ certDate: '2021-09-14' }, 'Sep 14, 2021'],
  [{ collectedAt: '2026-11-01T20:04:00Z' }, 'Nov 2, 2026 05:04 KST'],
])('shows %j as %s', async (overrides, expectedText) => {
  await renderDetail(overrides);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  { manufacturer: null },
  { countryOfOrigin: null },
  { companyName: null, companyId: null },
])('says that the value is not provided for %j', async (overrides) => {
  await renderDetail(overrides);

  expect(screen.getByText('Not provided')).toBeOnTheScreen();
});

it.each([
  ['AM072MN1PBH1', 26],
  ['CHARGE ESSENTIAL 3 SE', 26],
  ['LS27HG350EKXKR', 22],
  ['EVC20S-BCCI14KW-A2', 17],
])('sets the model %s at size %i, so that no word of it breaks', async (modelName, fontSize) => {
  await renderDetail({ modelName });

  expect(screen.getByRole('header', { name: modelName })).toHaveStyle({ fontSize });
});

it('leads with the product name when there is no model', async () => {
  await renderDetail({ modelName: null, productName: '전기주전자' });

  expect(screen.getByText('전기주전자')).toHaveProp('accessibilityRole', 'header');
});

it('leads with the number when there is neither a model nor a product name', async () => {
  await renderDetail({ modelName: null, productName: null, certNumber: 'HU07123-17001A' });

  expect(screen.getByRole('header', { name: 'HU07123-17001A' })).toBeOnTheScreen();
});

it('opens the company analysis from the company name', async () => {
  await renderDetail({ companyName: '새길무역', companyId: 'saegil' });

  fireEvent.press(screen.getByRole('link', { name: /새길무역/ }));

  await screen.findByRole('button', { name: 'Save company' });
  expect(screen).toHavePathname('/companies/saegil');
});

describe('derived models', () => {
  const derivedModels = Array.from({ length: 54 }, (_, index) => `DERIVED-${index + 1}`);

  it('has no section when there are none', async () => {
    await renderDetail({ derivedModels: [] });

    expect(screen.queryByText(/derived model/)).not.toBeOnTheScreen();
  });

  it('shows the count and the first nine', async () => {
    await renderDetail({ derivedModels });

    expect(screen.getByText('54 derived models')).toBeOnTheScreen();
    expect(screen.getAllByText(/^DERIVED-/)).toHaveLength(9);
  });

  it('shows all of them on request', async () => {
    await renderDetail({ derivedModels });

    fireEvent.press(screen.getByRole('button', { name: 'See all' }));

    expect(screen.getAllByText(/^DERIVED-/)).toHaveLength(54);
  });
});
