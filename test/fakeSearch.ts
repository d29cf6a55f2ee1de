/** Handlers of `searchCertifications` for the fake `ApiClient`. */
import { addDays } from '@/domain/dates';

import { buildSearchPage } from './builders/search';
import { TODAY } from './clock';

const PERIOD_DAY_COUNTS = { today: 1, '1w': 7, '1m': 30, '3m': 90 };

function simplifyText(text) {
  return text.toLowerCase().replace(/[\s-]/g, '');
}

/** Searches `records` by exact number, then by substring, source and period. */
export function createSearchHandler(records) {
  return ({ q, source, period }) => {
    const exactItems = records.filter(
      ({ certNumber }) => simplifyText(certNumber) === simplifyText(q),
    );
    const otherItems = records
      .filter(({ productName, modelName, companyName }) =>
        [productName, modelName, companyName].some((text) =>
          simplifyText(text).includes(simplifyText(q)),
        ),
      )
      .filter((record) => !source || record.source === source)
      .filter(
        ({ certDate }) => period === 'all' || certDate > addDays(TODAY, -PERIOD_DAY_COUNTS[period]),
      );
    return buildSearchPage({
      items: [...exactItems, ...otherItems],
      exactMatchCount: exactItems.length,
    });
  };
}

/** Returns all of `records` for any search, one page at a time. */
export function createPagingHandler(records) {
  return ({ cursor = '0', limit = 30 }) => {
    const end = Number(cursor) + limit;
    return buildSearchPage({
      items: records.slice(Number(cursor), end),
      nextCursor: end < records.length ? String(end) : null,
    });
  };
}
