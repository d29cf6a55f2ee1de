import type { RecordRowOptions } from '@/components/records/RecordRow';
import type { RecordMatch } from '@/domain/search/matches';
import type { Messages } from '@/locales/ko';

export function buildRowOptions(
  { highlights, hiddenMatch }: RecordMatch,
  { search }: Messages,
): RecordRowOptions {
  return {
    highlights,
    matchedField: hiddenMatch && {
      ...hiddenMatch,
      label: search.results.matchedFields[hiddenMatch.field],
    },
  };
}
