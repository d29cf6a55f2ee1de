import type { ReactElement } from 'react';

import { CollapsibleSection } from '@/components/ui/CollapsibleSection';
import { DividedCard } from '@/components/ui/DividedCard';
import { useMessages } from '@/contexts/LanguageContext';
import type { CertificationDetail, Revision } from '@/integrations/api/generated';

import { RevisionRow } from './RevisionRow';

const COLLAPSED_REVISION_COUNT = 5;

export function RevisionsSection({ record }: { record: CertificationDetail }): ReactElement {
  const { detail } = useMessages();
  const isCurrent = (revision: Revision): boolean => revision.id === record.id;
  return (
    <CollapsibleSection
      title={detail.revisions}
      items={record.revisions}
      collapsedCount={COLLAPSED_REVISION_COUNT}
      isPinned={isCurrent}
      renderItems={(revisions) => (
        <DividedCard isInset>
          {revisions.map((revision) => (
            <RevisionRow key={revision.id} revision={revision} isCurrent={isCurrent(revision)} />
          ))}
        </DividedCard>
      )}
    />
  );
}
