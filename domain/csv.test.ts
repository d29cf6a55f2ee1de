import { formatCsv } from './csv';

function formatValue(value) {
  return formatCsv([[value]]).slice('\uFEFF'.length, -'\r\n'.length);
}

it('writes a byte order mark, quoted cells and CRLF line ends', () => {
  const csv = formatCsv([
    ['모델명', '업체'],
    ['MG-PAD15', null],
  ]);

  expect(csv).toBe('\uFEFF"모델명","업체"\r\n"MG-PAD15",""\r\n');
});

it('keeps commas, quotes and line breaks inside one cell', () => {
  expect(formatValue('27" 모니터,\n2대')).toBe('"27"" 모니터,\n2대"');
});

it.each(['=SUM(A1:A9)', '+82', '-5V', '@home', '\t=1+1', ' =1+1'])(
  'keeps %j from being read as a formula',
  (value) => {
    expect(formatValue(value)).toBe(`"'${value}"`);
  },
);

it.each(['0012', '21E5', '3-1', '1.10', '8801234567890'])(
  'keeps the code %s from being read as a number or a date',
  (value) => {
    expect(formatValue(value)).toBe(`"\t${value}"`);
  },
);

it.each(['2027-01-08', '75301', 'SM-S938N', 'A=B'])('writes %s unchanged', (value) => {
  expect(formatValue(value)).toBe(`"${value}"`);
});
