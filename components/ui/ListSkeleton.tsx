import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { AVATAR_SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

import { DividedCard } from './DividedCard';
import { Skeleton, SkeletonBlock } from './Skeleton';

type Props = {
  rowCount: number;
  avatarRadius: number;
  /** One per line below a row's title. */
  lineWidths: readonly DimensionValue[];
};

export function ListSkeleton({ rowCount, avatarRadius, lineWidths }: Props): ReactElement {
  const hasAvatar = !useIsCompactLayout();
  return (
    <Skeleton>
      <DividedCard>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {hasAvatar && (
              <SkeletonBlock
                width={AVATAR_SIZES.md}
                height={AVATAR_SIZES.md}
                radius={avatarRadius}
              />
            )}
            <View style={styles.lines}>
              <SkeletonBlock
                width={rowIndex % 2 ? '40%' : '54%'}
                height={TEXT_VARIANTS.rowTitle.fontSize}
              />
              {lineWidths.map((width, lineIndex) => (
                <SkeletonBlock key={lineIndex} width={width} />
              ))}
            </View>
          </View>
        ))}
      </DividedCard>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.rowPadding,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, gap: SPACING.md, paddingTop: SPACING.xxs },
});
