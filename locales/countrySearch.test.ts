import { searchCountries } from './countrySearch';

it.each(['viet', 'ㅂ', '베', '벹', '베트', '베튼', '베트나', '베트남'])(
  'finds Vietnam by "%s"',
  (text) => {
    expect(searchCountries(['CN', 'VN'], text)).toEqual(['VN']);
  },
);

it('keeps a final consonant that matches as typed', () => {
  expect(searchCountries(['IN', 'IT'], '인')).toEqual(['IN']);
});
