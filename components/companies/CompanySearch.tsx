import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DebouncedSearchField } from '@/components/search/DebouncedSearchField';
import { CardList } from '@/components/ui/CardList';
import { PagedListFooter } from '@/components/ui/PagedListFooter';
import { RefetchErrorBanner } from '@/components/ui/RefetchErrorBanner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useMessages } from '@/contexts/LanguageContext';
import { findTermRanges } from '@/domain/search/highlights';
import { normalizeText } from '@/domain/search/normalization';
import { parseQuery } from '@/domain/search/search';
import { loadNextPage } from '@/hooks/paging';
import { useCompanyList } from '@/hooks/useCompanyList';

import { CompanyListState } from './CompanyListState';
import { CompanyRow } from './CompanyRow';

type Props = {
  onSelect: (companyId: string) => void;
  excludedId?: string;
  /** Shown above the list while the field is empty. */
  suggestions?: ReactNode;
};

/** A search field over the paged list of companies. */
export function CompanySearch({ onSelect, excludedId, suggestions }: Props): ReactElement {
  const { list } = useMessages().company;
  const [fieldText, setFieldText] = useState('');
  const [fieldKey, setFieldKey] = useState(0);
  const text = parseQuery(fieldText);
  const terms = text.split(' ').map(normalizeText).filter(Boolean);
  const query = useCompanyList(text);
  const companies = query.data?.filter(({ id }) => id !== excludedId) ?? [];

  function clearField(): void {
    setFieldText('');
    setFieldKey(fieldKey + 1);
  }

  const header = (
    <>
      {companies.length > 0 && <RefetchErrorBanner query={query} />}
      {!text && suggestions}
      {!text && (query.isPending || companies.length > 0) && (
        <SectionHeader title={list.allCompanies}>
          <Text variant="caption">{list.largestFirst}</Text>
        </SectionHeader>
      )}
    </>
  );

  return (
    <>
      <DebouncedSearchField
        key={fieldKey}
        placeholder={list.placeholder}
        onTextSettled={setFieldText}
        style={styles.field}
      />
      <CardList
        scrollResetKey={text}
        testID="company-list"
        items={companies}
        keyExtractor={({ id }) => id}
        renderRow={(company) => (
          <CompanyRow
            company={company}
            highlights={findTermRanges(company.name, terms)}
            onPress={() => onSelect(company.id)}
          />
        )}
        header={header}
        footer={<PagedListFooter query={query} />}
        emptyState={
          <CompanyListState query={query} hasSearchText={text !== ''} onClearSearch={clearField} />
        }
        onEndReached={() => loadNextPage(query)}
        onRefresh={query.refetch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
});
