import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RankingRow } from '@/components/analysis/RankingRow';
import { SolidBar } from '@/components/charts/SolidBar';
import { DividedCard } from '@/components/ui/DividedCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useMessages } from '@/contexts/LanguageContext';
import { useColors } from '@/contexts/ThemeContext';
import type { ManufacturerCount } from '@/integrations/api/generated';

type Props = { manufacturers: readonly ManufacturerCount[] };

export function ManufacturersSection({ manufacturers }: Props): ReactElement | null {
  const colors = useColors();
  const messages = useMessages();
  const [leader] = manufacturers;
  if (!leader) return null;
  return (
    <>
      <SectionHeader title={messages.company.topManufacturers} />
      <DividedCard isInset>
        {manufacturers.map(({ name, count }, index) => (
          <View key={name} testID="manufacturer-row" accessible>
            <RankingRow rank={index + 1} name={name} count={count} maxCount={leader.count}>
              <SolidBar color={colors.chartOther} />
            </RankingRow>
          </View>
        ))}
      </DividedCard>
    </>
  );
}
