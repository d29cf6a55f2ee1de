import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { SavedCompany } from '@/domain/saved/savedCompany';
import { markCompanySeen, useSavedCompany } from '@/stores/savedCompaniesStore';

import type { LoadedAnalysis } from './useCompanyAnalysis';

/**
 * Records a visit to a saved company once `analysis` is defined.
 * Returns the company as the previous visit left it.
 */
export function useCompanyVisit(
  companyId: string,
  analysis: LoadedAnalysis | undefined,
): SavedCompany | undefined {
  const isFocused = useIsFocused();
  const [previousVisit] = useState(useSavedCompany(companyId));

  useEffect(() => {
    if (analysis && isFocused) markCompanySeen(analysis.company, new Date(analysis.loadedAt));
  }, [analysis, isFocused]);

  return previousVisit;
}
