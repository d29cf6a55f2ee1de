import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordListSkeleton } from '@/components/records/RecordListSkeleton';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { SIZES } from '@/constants/sizes';

export function ResultsSkeleton(): ReactElement {
  return (
    <ScreenScrollView>
      <View style={styles.summary}>
        <SkeletonBlock width="16%" />
      </View>
      <RecordListSkeleton />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'center', height: SIZES.touchTarget },
});
