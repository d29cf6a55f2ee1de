import type { ReactElement } from 'react';

import { openCompany } from '@/components/navigation/links';
import { DividedCard } from '@/components/ui/DividedCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import type { CertificationDetail } from '@/integrations/api/generated';

import { FactRow } from './FactRow';

export function FactsSection({ record }: { record: CertificationDetail }): ReactElement {
  const { common, detail } = useMessages();
  const { formatCountry, formatDate, formatDateTime } = useFormatters();
  const { fields } = detail;
  const { companyId, countryOfOrigin } = record;
  const categoryPath = record.agencyCategory?.replace(/\s*>\s*/g, '\u00A0› ');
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
        {categoryPath !== undefined && (
          <FactRow label={fields.agencyCategory} value={categoryPath} />
        )}
        <FactRow label={fields.certDate} value={formatDate(record.certDate)} />
        <FactRow label={fields.collectedAt} value={formatDateTime(record.collectedAt)} />
      </DividedCard>
    </>
  );
}
