import { type AxiosRequestConfig, create } from 'axios';
import chunk from 'lodash/chunk';
import type { ZodType } from 'zod';

import type { ApiClient } from './apiClient';
import { ApiError, classifyRequestError } from './apiError';
import * as schemas from './generated/zod.gen';
import { syncServerClock } from './serverClock';
import { openUpdatesSocket } from './updatesSocket';

export const REQUEST_TIMEOUT_MS = 5000;

const MAX_IDS_PER_REQUEST = 100;

type RequestConfig = AxiosRequestConfig & { signal?: AbortSignal; hasPathId?: boolean };

export function createAxiosApiClient(baseUrl: string, timeoutMs = REQUEST_TIMEOUT_MS): ApiClient {
  const httpClient = create({
    baseURL: baseUrl,
    // React Native sends cookies unless this is false.
    withCredentials: false,
    // The server reads a list as `id=1&id=2`, without brackets.
    paramsSerializer: { indexes: null },
  });

  async function sendRequest<Reply>(
    schema: ZodType<Reply>,
    { signal, hasPathId = false, ...config }: RequestConfig,
  ): Promise<Reply> {
    // With axios's `timeout` option, Android reports an expired request as a network error.
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    try {
      const response = await httpClient.request({
        ...config,
        signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
      });
      syncServerClock(response.headers.date);
      return schema.parse(response.data);
    } catch (error) {
      const kind = timeoutSignal.aborted ? 'timeout' : classifyRequestError(error, hasPathId);
      throw new ApiError(kind, error);
    }
  }

  async function getByIds<Item>(
    schema: ZodType<{ items: Item[] }>,
    ids: string[],
    config: RequestConfig,
  ): Promise<Item[]> {
    const replies = await Promise.all(
      chunk(ids, MAX_IDS_PER_REQUEST).map((id) =>
        sendRequest(schema, { ...config, params: { id } }),
      ),
    );
    return replies.flatMap((reply) => reply.items);
  }

  return {
    getHome: (signal) => sendRequest(schemas.zHome, { url: '/home', signal }),
    searchCertifications: (params, signal) =>
      sendRequest(schemas.zSearchPage, { url: '/search', params, signal }),
    countCertifications: (params, signal) =>
      sendRequest(schemas.zSearchCount, { url: '/search/count', params, signal }),
    countSearches: async (searches, signal) => {
      const config = { method: 'POST', url: '/search/counts', data: { searches }, signal };
      return (await sendRequest(schemas.zSearchCountBatch, config)).counts;
    },
    getCertification: (id, signal) => {
      const url = `/certifications/${encodeURIComponent(id)}`;
      return sendRequest(schemas.zCertificationDetail, { url, signal, hasPathId: true });
    },
    getCertificationsByIds: (ids, signal) =>
      getByIds(schemas.zCertificationList, ids, { url: '/certifications', signal }),
    getCompany: (id, signal) => {
      const url = `/companies/${encodeURIComponent(id)}`;
      return sendRequest(schemas.zCompanyAnalysis, { url, signal, hasPathId: true });
    },
    getCompaniesByIds: (ids, signal) =>
      getByIds(schemas.zCompanyPage, ids, { url: '/companies', signal }),
    listCompanies: (params, signal) =>
      sendRequest(schemas.zCompanyPage, { url: '/companies', params, signal }),
    getStats: (params, signal) =>
      sendRequest(schemas.zStatistics, { url: '/stats', params, signal }),
    subscribeToUpdates: (listener) =>
      openUpdatesSocket(httpClient.getUri({ url: '/updates' }).replace(/^http/, 'ws'), listener),
  };
}
