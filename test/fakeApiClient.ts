import mapValues from 'lodash/mapValues';

import { ApiError } from '@/integrations/api/apiError';
import { REQUEST_TIMEOUT_MS } from '@/integrations/api/axiosApiClient';

import { buildCertificationDetail } from './builders/certification';
import { buildCompany, buildCompanyAnalysis } from './builders/company';
import { buildHome } from './builders/home';
import { buildSearchCount, buildSearchPage } from './builders/search';
import { buildStats } from './builders/stats';

// Any reply to a lookup would change the saved items that a test has set up.
const leavePending = () => new Promise(() => {});

const DEFAULT_HANDLERS = {
  getHome: () => buildHome(),
  searchCertifications: () => buildSearchPage(),
  countCertifications: () => buildSearchCount(),
  countSearches: (searches) => searches.map(() => buildSearchCount()),
  getCertification: (id) => buildCertificationDetail({ id }),
  getCertificationsByIds: leavePending,
  getCompany: (id) => buildCompanyAnalysis({ company: buildCompany({ id }) }),
  getCompaniesByIds: leavePending,
  listCompanies: () => ({ items: [buildCompany()], nextCursor: null }),
  getStats: () => buildStats(),
};

/** Creates an `ApiClient` whose calls are Jest mocks. `handlers` replaces their default replies. */
export function createFakeApiClient(handlers = {}) {
  const updateListeners = new Set();
  let delayMs = 0;
  let failureKind = null;

  const createCall = (handler) =>
    jest.fn(async (...parameters) => {
      const errorKind = delayMs > REQUEST_TIMEOUT_MS ? 'timeout' : failureKind;
      if (delayMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, REQUEST_TIMEOUT_MS)));
      }
      if (errorKind) throw new ApiError(errorKind);
      return handler(...parameters);
    });

  return {
    ...mapValues({ ...DEFAULT_HANDLERS, ...handlers }, createCall),
    subscribeToUpdates(listener) {
      updateListeners.add(listener);
      return () => void updateListeners.delete(listener);
    },
    publishUpdate(message) {
      updateListeners.forEach((listener) => listener(message));
    },
    countSubscribers: () => updateListeners.size,
    /** Delays later calls. A delay over the request timeout makes them time out. */
    setDelay(durationMs) {
      delayMs = durationMs;
    },
    /** Makes later calls fail with an `ApiErrorKind`, or succeed again with `null`. */
    setFailure(kind) {
      failureKind = kind;
    },
  };
}
