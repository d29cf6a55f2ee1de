import type {
  CertificationDetail,
  CertificationItem,
  CompanyAnalysis,
  CompanyItem,
  CompanyPage,
  GetStatisticsData,
  Home,
  ListCompaniesData,
  SearchCertificationsData,
  SearchCount,
  SearchCriteria,
  SearchPage,
  Statistics,
} from './generated';
import type { UpdateListener } from './updatesSocket';

type ApiCall<Input, Reply> = (input: Input, signal?: AbortSignal) => Promise<Reply>;

/** The server's API. A failed call rejects with an `ApiError`. */
export type ApiClient = {
  getHome: (signal?: AbortSignal) => Promise<Home>;
  searchCertifications: ApiCall<SearchCertificationsData['query'], SearchPage>;
  countCertifications: ApiCall<SearchCriteria, SearchCount>;
  /** Counts up to 20 searches in one request. The counts are in the order of the searches. */
  countSearches: ApiCall<SearchCriteria[], SearchCount[]>;
  getCertification: ApiCall<string, CertificationDetail>;
  /** Leaves out unknown ids. */
  getCertificationsByIds: ApiCall<string[], CertificationItem[]>;
  getCompany: ApiCall<string, CompanyAnalysis>;
  /** Leaves out unknown ids. */
  getCompaniesByIds: ApiCall<string[], CompanyItem[]>;
  listCompanies: ApiCall<ListCompaniesData['query'], CompanyPage>;
  getStats: ApiCall<GetStatisticsData['query'], Statistics>;
  /** Calls `listener` each time the server collects new records, until it is unsubscribed. */
  subscribeToUpdates: (listener: UpdateListener) => () => void;
};
