/** Reads the real API, and changes what a page receives from it. `pathPrefix` is like `/search`. */
import type { Page } from '@playwright/test';

import { API_URL } from './servers';

export async function fetchFromApi(path: string) {
  return (await sendRequest(path)).json();
}

/** Publishes `changes` at the agency stand-in, and resolves once the collector has stored them. */
export async function publishAtAgencies(changes: object) {
  await sendRequest('/dev/publish', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(changes),
  });
}

async function sendRequest(path: string, options?: RequestInit) {
  const response = await fetch(`${API_URL}${path}`, options);
  if (!response.ok) {
    throw new Error(`API request failed: path=${path}, status=${response.status}`);
  }
  return response;
}

export async function disconnectApi(page: Page, pathPrefix = '/') {
  await page.route(matchApiPath(pathPrefix), (route) => route.abort('internetdisconnected'));
}

export async function failApi(page: Page, pathPrefix = '/') {
  await page.route(matchApiPath(pathPrefix), (route) => route.fulfill({ status: 500 }));
}

/** Leaves requests unanswered, so that the page shows its loading state and then times out. */
export async function stallApi(page: Page, pathPrefix = '/') {
  await page.route(matchApiPath(pathPrefix), () => {});
}

export async function editApiReply(page: Page, pathPrefix: string, editReply) {
  await page.route(matchApiPath(pathPrefix), async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editReply(await response.json()) });
  });
}

function matchApiPath(pathPrefix: string) {
  return (url: URL) => url.href.startsWith(`${API_URL}${pathPrefix}`);
}
