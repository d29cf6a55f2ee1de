import { fireEvent, screen } from '@testing-library/react-native';

import { buildCertification, buildCertificationDetail } from '@/test/builders/certification';

import { renderDetail } from './renderDetail';

const CURRENT = {
  id: 'b',
  certNumber: 'CB063R9000-1001B',
  certDate: '2021-09-14',
  changeReason: '파생등록',
  status: 'active',
  statusReason: null,
  isRecalled: false,
};
const EARLIER = {
  id: 'a',
  certNumber: 'CB063R9000-1001A',
  certDate: '2021-03-02',
  changeReason: null,
  status: 'changed',
  statusReason: 'expired',
  isRecalled: true,
};

it('lists each revision with its own date, reason and status', async () => {
  await renderDetail({ id: 'other', revisions: [CURRENT, EARLIER] });

  expect(screen.getByRole('button', { name: /1001B/ })).toHaveTextContent(
    /Sep 14, 2021 · 파생등록Conforming$/,
  );
  expect(screen.getByRole('button', { name: /1001A/ })).toHaveTextContent(
    /Mar 2, 2021RecalledExpired$/,
  );
});

it('marks the revision on screen and does not link it', async () => {
  await renderDetail({ id: CURRENT.id, revisions: [CURRENT, EARLIER] });

  expect(screen.getByText('This record')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /1001B/ })).not.toBeOnTheScreen();
});

it('keeps the revision on screen in a collapsed list of later revisions', async () => {
  const laterRevisions = [...'GFEDCB'].map((id) => ({ ...CURRENT, id }));

  await renderDetail({ id: EARLIER.id, revisions: [...laterRevisions, EARLIER] });

  expect(screen.getByText('This record')).toBeOnTheScreen();
});

it('stacks another revision, so that Back returns to this one', async () => {
  await renderDetail({ id: CURRENT.id, modelName: 'CLAY-2', revisions: [CURRENT, EARLIER] }, [
    buildCertificationDetail({ id: EARLIER.id, modelName: 'CLAY-1' }),
  ]);
  fireEvent.press(screen.getByText(EARLIER.certNumber));
  await screen.findByRole('header', { name: 'CLAY-1' });

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('header', { name: 'CLAY-2' })).toBeOnTheScreen();
});

it("lists the other agency's records as possibly related", async () => {
  const related = buildCertification({
    id: 'radio',
    source: 'RRA',
    productName: '무선전력전송기기',
  });

  await renderDetail({ source: 'KC', relatedItems: [related] });

  expect(screen.getByRole('header', { name: 'Possibly related' })).toBeOnTheScreen();
  expect(screen.getByTestId('record-row')).toHaveTextContent(/무선전력전송기기/);
});

it('has neither section for a record that stands alone', async () => {
  await renderDetail({ revisions: [], relatedItems: [] });

  expect(screen.queryByText(/Revisions|Possibly related/)).not.toBeOnTheScreen();
});
