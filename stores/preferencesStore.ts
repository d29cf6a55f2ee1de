import { z } from 'zod';

import { type Language, LANGUAGES } from '@/domain/language';

import { createPersistedStore } from './persistence/createPersistedStore';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

type Appearance = (typeof APPEARANCES)[number];

export const usePreferencesStore = createPersistedStore(
  'preferences',
  z.object({
    /** `null` follows the device's language. */
    language: z.enum(LANGUAGES).nullable().catch(null),
    appearance: z.enum(APPEARANCES).catch('system'),
    isMajorBrandsOnly: z.boolean().catch(false),
  }),
);

export function setLanguage(language: Language): void {
  usePreferencesStore.setState({ language });
}

export function setAppearance(appearance: Appearance): void {
  usePreferencesStore.setState({ appearance });
}

export function setMajorBrandsOnly(isMajorBrandsOnly: boolean): void {
  usePreferencesStore.setState({ isMajorBrandsOnly });
}
