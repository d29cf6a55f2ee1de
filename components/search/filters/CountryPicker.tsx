import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { COMMON_COUNTRY_CODES, COUNTRY_CODES } from '@/constants/countries';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { UNKNOWN_COUNTRY } from '@/domain/search/filters';
import { normalizeText } from '@/domain/search/normalization';
import { searchCountries } from '@/locales/countrySearch';

import type { FilterEditorProps } from './types';

const MIN_CHIP_ROW_COUNT = 4;

/** Offers the common and the selected countries, and finds any other by name. */
export function CountryPicker({
  filters: { countries },
  onChange,
}: FilterEditorProps): ReactElement {
  const messages = useMessages().search.filters;
  const { formatCountry } = useFormatters();
  const [text, setText] = useState('');
  const codes = normalizeText(text)
    ? sortBy(searchCountries(COUNTRY_CODES, text), formatCountry)
    : union(COMMON_COUNTRY_CODES, [UNKNOWN_COUNTRY], countries);

  return (
    <>
      <SearchField value={text} onChangeText={setText} placeholder={messages.countryPlaceholder} />
      <ChipGroup style={styles.chips}>
        {codes.map((code) => (
          <Chip
            key={code}
            label={formatCountry(code)}
            leadingIcon={countries.includes(code) ? 'checkmark' : 'add'}
            isSelected={countries.includes(code)}
            onPress={() => onChange({ countries: xor(countries, [code]) })}
          />
        ))}
        {codes.length === 0 && <Text color="textSecondary">{messages.noCountry}</Text>}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  // The minimum keeps the field from moving as the matches narrow.
  chips: { minHeight: MIN_CHIP_ROW_COUNT * SIZES.touchTarget, marginTop: SPACING.md },
});
