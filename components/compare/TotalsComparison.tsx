import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SolidBar } from '@/components/charts/SolidBar';
import { openCompany } from '@/components/navigation/links';
import { CompanyAvatar } from '@/components/ui/CompanyAvatar';
import { DividedCard } from '@/components/ui/DividedCard';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/spacing';
import { useFormatters, useMessages } from '@/contexts/LanguageContext';
import { formatCount } from '@/domain/numberFormat';
import { joinPhrases } from '@/domain/phrases';
import type { ComparedCompanies } from '@/hooks/useComparedCompanies';
import type { CompanyItem } from '@/integrations/api/generated';

import { ComparisonRow } from './ComparisonRow';

type Fact = { label: string; formatValue: (company: CompanyItem) => string };

export function TotalsComparison({ companies }: { companies: ComparedCompanies }): ReactElement {
  const { charts, compare } = useMessages();
  const { formatDate } = useFormatters();
  const facts: Fact[] = [
    { label: charts.total, formatValue: ({ totalCount }) => formatCount(totalCount) },
    { label: 'RRA', formatValue: ({ rraCount }) => formatCount(rraCount) },
    { label: 'KC', formatValue: ({ kcCount }) => formatCount(kcCount) },
    { label: compare.firstRecord, formatValue: ({ firstCertDate }) => formatDate(firstCertDate) },
    { label: compare.latestRecord, formatValue: ({ lastCertDate }) => formatDate(lastCertDate) },
  ];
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
            <CompanyAvatar name={company.name} size="lg" />
            <Text variant="rowTitle" align="center" numberOfLines={3} style={styles.name}>
              {company.name}
            </Text>
            <SolidBar color={color} />
          </Pressable>
        ))}
      </View>
      {facts.map(({ label, formatValue }) => (
        <ComparisonRow key={label} label={label}>
          {companies.map(({ company, color }) => (
            <Text
              key={color}
              accessibilityLabel={joinPhrases([company.name, label, formatValue(company)])}
              variant="rowText"
              weight="semiBold"
              color="textStrong"
              align="center"
            >
              {formatValue(company)}
            </Text>
          ))}
        </ComparisonRow>
      ))}
    </DividedCard>
  );
}

const styles = StyleSheet.create({
  headings: { flexDirection: 'row', gap: SPACING.lg, paddingVertical: SPACING.md },
  heading: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  name: { flexGrow: 1, maxWidth: '100%' },
});
