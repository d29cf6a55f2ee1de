import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RemovableChip } from '@/components/search/RemovableChip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Divider } from '@/components/ui/Divider';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { SOURCES } from '@/constants/sources';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import type { SearchFilters } from '@/domain/search/filters';
import { useFilterLabels } from '@/hooks/useFilterLabels';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { zPeriod } from '@/integrations/api/generated/zod.gen';

import { PickerRow } from './PickerRow';
import type { FilterEditorProps, PickerName } from './types';

const PICKER_NAMES: PickerName[] = ['categories', 'countries', 'status'];

type Props = FilterEditorProps & { onOpenPicker: (name: PickerName) => void };

export function FilterOverview({ filters, onChange, onOpenPicker }: Props): ReactElement {
  const { common, search } = useMessages();
  const getFilterLabels = useFilterLabels();
  const findLabel = (name: keyof SearchFilters): string | undefined =>
    getFilterLabels(filters).find((filter) => filter.name === name)?.label;
  const dateRangeLabel = findLabel('dateRange');
  const sourceOptions = [
    { value: null, label: common.all },
    ...SOURCES.map((value) => ({ value, label: common.sources[value] })),
  ];
  const periodLabels = useIsCompactLayout() ? search.filters.shortPeriods : common.periods;
  const periodOptions = zPeriod.options.map((value) => ({ value, label: periodLabels[value] }));

  return (
    <>
      <View style={styles.field}>
        <Text variant="small" weight="semiBold">
          {search.filters.source}
        </Text>
        <Segments
          variant="filled"
          accessibilityLabel={search.filters.source}
          options={sourceOptions}
          value={filters.source}
          onChange={(source) => onChange({ source })}
        />
      </View>
      <View style={styles.field}>
        <Text variant="small" weight="semiBold">
          {search.filters.period}
        </Text>
        {dateRangeLabel ? (
          <ChipGroup>
            <RemovableChip label={dateRangeLabel} onRemove={() => onChange({ dateRange: null })} />
          </ChipGroup>
        ) : (
          <Segments
            variant="filled"
            accessibilityLabel={search.filters.period}
            options={periodOptions}
            value={filters.period}
            onChange={(period) => onChange({ period })}
          />
        )}
      </View>
      {PICKER_NAMES.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <PickerRow
            title={search.filters[name]}
            selection={findLabel(name)}
            onPress={() => onOpenPicker(name)}
          />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, paddingVertical: SPACING.inlineGap },
});
