import type { Source } from '@/integrations/api/generated';

import type { Tone } from './colors';

export const SOURCES: readonly Source[] = ['RRA', 'KC'];

export const SOURCE_TONES: Record<Source, Tone> = { RRA: 'accent', KC: 'kc' };

/** Each agency's public search page. */
export const SOURCE_SITE_URLS: Record<Source, string> = {
  RRA: 'https://www.rra.go.kr/ko/license/A_c_search.do',
  KC: 'https://www.safetykorea.kr',
};
