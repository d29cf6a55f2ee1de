import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useMessages } from '@/contexts/LanguageContext';

type Props = { label: string; onRemove: () => void };

export function RemovableChip({ label, onRemove }: Props): ReactElement {
  const messages = useMessages().search;
  return (
    <Chip
      isSelected
      label={label}
      accessibilityLabel={messages.remove(label)}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}
