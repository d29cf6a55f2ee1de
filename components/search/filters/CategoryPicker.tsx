import xor from 'lodash/xor';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { CATEGORY_ICONS } from '@/constants/categories';
import { useMessages } from '@/contexts/LanguageContext';
import { zCategory } from '@/integrations/api/generated/zod.gen';

import type { FilterEditorProps } from './types';

export function CategoryPicker({
  filters: { categories },
  onChange,
}: FilterEditorProps): ReactElement {
  const { common } = useMessages();
  return (
    <ChipGroup>
      {zCategory.options.map((category) => {
        const isSelected = categories.includes(category);
        return (
          <Chip
            key={category}
            label={common.categories[category]}
            leadingIcon={isSelected ? 'checkmark' : CATEGORY_ICONS[category]}
            isSelected={isSelected}
            onPress={() => onChange({ categories: xor(categories, [category]) })}
          />
        );
      })}
    </ChipGroup>
  );
}
