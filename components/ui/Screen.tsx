import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/sizes';
import { createThemedStyles } from '@/contexts/ThemeContext';

/** The root of a route. Scroll containers apply the bottom inset, so that content passes under it. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      testID="screen"
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View testID="screen-content" style={styles.content}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  content: { flex: 1, width: '100%', maxWidth: SIZES.maxContentWidth },
}));
