import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';

import { openCompany } from '@/components/navigation/links';
import { DividedCard } from '@/components/ui/DividedCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import type { CertificationDetail } from '@/integrations/api/generated';

import { FactRow } from './FactRow';

/** KC repeats the name of a class that has no subclass: `전기기기 > 냉방기 > 냉방기`. */
function formatCategoryPath(agencyCategory: string): string {
  return uniq(agencyCategory.split(/\s*>\s*/)).join('\u00A0› ');
}

export function FactsSection({ record }: { record: CertificationDetail }): ReactElement {
  const { common, detail } = useMessages();
  const { formatCountry, formatDate, formatDateTime } = useFormatters();
  const { fields } = detail;
  const { agencyCategory, companyId, countryOfOrigin } = record;
  return (
    <>
      <SectionHeader title={detail.facts} />
      <DividedCard isInset>
        <FactRow
          label={fields.company}
          value={record.companyName}
          onPress={companyId ? () => openCompany(companyId) : undefined}
        />
        <FactRow label={fields.manufacturer} value={record.manufacturer} />
        <FactRow label={fields.country} value={countryOfOrigin && formatCountry(countryOfOrigin)} />
        <FactRow label={fields.category} value={common.categories[record.category]} />
        {agencyCategory !== null && (
          <FactRow label={fields.agencyCategory} value={formatCategoryPath(agencyCategory)} />
        )}
        <FactRow label={fields.certDate} value={formatDate(record.certDate)} />
        <FactRow label={fields.collectedAt} value={formatDateTime(record.collectedAt)} />
      </DividedCard>
    </>
  );
}
