import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useMessages } from '@/contexts/LanguageContext';
import { clearFilter, createFilters } from '@/domain/search/filters';

import { CategoryPicker } from './CategoryPicker';
import { CountryPicker } from './CountryPicker';
import { FilterOverview } from './FilterOverview';
import { StatusPicker } from './StatusPicker';
import type { FilterEditorProps, PickerName } from './types';

const PICKERS = { categories: CategoryPicker, countries: CountryPicker, status: StatusPicker };

type Props = FilterEditorProps & { isVisible: boolean; onApply: () => void; onClose: () => void };

/** Shows the overview or one picker. Closing a picker returns to the overview. */
export function FilterSheet({
  isVisible,
  filters,
  onChange,
  onApply,
  onClose,
}: Props): ReactElement {
  const messages = useMessages().search.filters;
  const [pickerName, setPickerName] = useState<PickerName | null>(null);
  const Picker = pickerName && PICKERS[pickerName];
  const closePicker = (): void => setPickerName(null);

  function resetFilters(): void {
    // The company is the scope of "Search in this company", and the sheet does not show it.
    onChange(
      pickerName ? clearFilter(filters, pickerName) : createFilters({ company: filters.company }),
    );
  }

  const primaryAction = Picker
    ? { label: messages.done, onPress: closePicker }
    : { label: messages.apply, onPress: onApply };
  const footer = (
    <>
      <Button variant="secondary" label={messages.reset} onPress={resetFilters} />
      <Button {...primaryAction} style={styles.primaryButton} />
    </>
  );
  return (
    <Sheet
      isVisible={isVisible}
      title={messages[pickerName ?? 'title']}
      footer={footer}
      onClose={Picker ? closePicker : onClose}
    >
      {Picker ? (
        <Picker filters={filters} onChange={onChange} />
      ) : (
        <FilterOverview filters={filters} onChange={onChange} onOpenPicker={setPickerName} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ primaryButton: { flex: 1 } });
