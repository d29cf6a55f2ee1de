import { buildCertification } from '@/test/builders/certification';

import { explainMatch, explainSimilarity } from './matches';

it('adds no value when the row already shows the term', () => {
  const record = buildCertification({ modelName: 'SM-S938N', certNumber: 'R-C-SEC-SMS938' });

  expect(explainMatch(record, 'S938', ['s938']).hiddenMatch).toBeUndefined();
});

it('adds the value that holds the one word that the row lacks', () => {
  const record = buildCertification({ companyName: '삼성전자(주)', manufacturer: 'Harman' });

  expect(explainMatch(record, '삼성 Harman', ['삼성', 'harman']).hiddenMatch.field).toBe(
    'manufacturer',
  );
});

it('adds no value for an alias when the row shows the typed word', () => {
  const record = buildCertification({
    companyName: '삼성전자(주)',
    manufacturer: 'Samsung Vietnam',
  });

  expect(explainMatch(record, '삼성', ['삼성', 'samsung']).hiddenMatch).toBeUndefined();
});

it('adds the value that holds an alias when the row shows no match', () => {
  const record = buildCertification({ companyName: '새길무역', manufacturer: 'Samsung Vietnam' });

  expect(explainMatch(record, '삼성', ['삼성', 'samsung']).hiddenMatch.text).toBe(
    'Samsung Vietnam',
  );
});

it('picks the derived model that matches the most text', () => {
  const record = buildCertification({ derivedModels: ['NT960XGK', 'NT961QGK', 'NT961XGK'] });

  expect(explainMatch(record, 'NT961 XGK', ['nt961', 'xgk']).hiddenMatch.text).toBe('NT961XGK');
});

it('shows the derived model that a retail code starts with', () => {
  const record = buildCertification({ modelName: 'NT960XGK', derivedModels: ['NT961XGK'] });

  expect(explainSimilarity(record, 'NT961XGK-KC71G').hiddenMatch).toMatchObject({
    field: 'derivedModel',
    text: 'NT961XGK',
  });
});
