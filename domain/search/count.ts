import { formatCount } from '@/domain/numberFormat';
import type { SearchCount } from '@/integrations/api/generated';

/** The server stops counting at a cap: "742", or "1,000+". */
export function formatSearchCount({ count, isCapped }: SearchCount): string {
  return isCapped ? `${formatCount(count)}+` : formatCount(count);
}
