import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { CollapsibleSection } from '@/components/ui/CollapsibleSection';
import { useMessages } from '@/contexts/LanguageContext';
import { useCopyText } from '@/hooks/useCopyText';

const COLLAPSED_MODEL_COUNT = 9;

export function DerivedModelsSection({ models }: { models: string[] }): ReactElement {
  const { detail } = useMessages();
  const copyText = useCopyText();
  return (
    <CollapsibleSection
      title={detail.derivedModels(models.length)}
      items={models}
      collapsedCount={COLLAPSED_MODEL_COUNT}
      renderItems={(visibleModels) => (
        <ChipGroup>
          {visibleModels.map((model, index) => (
            <Chip
              key={index}
              label={model}
              accessibilityLabel={detail.copyModel(model)}
              onPress={() => copyText(model)}
            />
          ))}
        </ChipGroup>
      )}
    />
  );
}
