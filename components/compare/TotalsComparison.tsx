import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openCompany } from '@/components/navigation/links';
import { CompanyAvatar } from '@/components/ui/CompanyAvatar';
import { DividedCard } from '@/components/ui/DividedCard';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/radii';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { formatCount } from '@/domain/numberFormat';
import type { ComparedCompanies } from '@/hooks/useComparedCompanies';

import { ComparisonRow } from './ComparisonRow';

export function TotalsComparison({ companies }: { companies: ComparedCompanies }): ReactElement {
  const { charts, compare } = useMessages();
  const { formatDate } = useFormatters();
  const maxCount = Math.max(...companies.map(({ company }) => company.totalCount));
  const countRows = [
    { label: charts.total, fieldName: 'totalCount' },
    { label: 'RRA', fieldName: 'rraCount' },
    { label: 'KC', fieldName: 'kcCount' },
  ] as const;
  const dateRows = [
    { label: compare.firstRecord, fieldName: 'firstCertDate' },
    { label: compare.latestRecord, fieldName: 'lastCertDate' },
  ] as const;

  return (
    <DividedCard isInset>
      <View style={styles.headings}>
        {companies.map(({ company, color }) => (
          <Pressable
            key={color}
            accessibilityRole="link"
            onPress={() => openCompany(company.id)}
            style={styles.heading}
          >
            <View style={[styles.ring, { borderColor: color }]}>
              <CompanyAvatar name={company.name} size="lg" />
            </View>
            <Text variant="rowTitle" align="center" numberOfLines={3}>
              {company.name}
            </Text>
          </Pressable>
        ))}
      </View>
      {countRows.map(({ label, fieldName }) => (
        <ComparisonRow
          key={fieldName}
          label={label}
          companies={companies}
          formatValue={({ company }) => formatCount(company[fieldName])}
          getBarRatio={({ company }) => company[fieldName] / maxCount}
        />
      ))}
      {dateRows.map(({ label, fieldName }) => (
        <ComparisonRow
          key={fieldName}
          label={label}
          companies={companies}
          formatValue={({ company }) => formatDate(company[fieldName])}
        />
      ))}
    </DividedCard>
  );
}

const styles = StyleSheet.create({
  headings: { flexDirection: 'row', gap: SPACING.lg, paddingVertical: SPACING.md },
  heading: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  ring: { padding: SPACING.xxs, borderWidth: SIZES.indicator, borderRadius: RADII.round },
});
