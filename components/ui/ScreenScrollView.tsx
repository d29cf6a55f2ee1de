import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { ScrollView } from 'react-native';

import { useScreenScrollProps, type RefreshHandler } from './useScreenScrollProps';

type Props = {
  onRefresh?: RefreshHandler;
  scrollViewRef?: RefObject<ScrollView | null>;
  testID?: string;
  children: ReactNode;
};

export function ScreenScrollView({
  onRefresh,
  scrollViewRef,
  testID,
  children,
}: Props): ReactElement {
  const defaultRef = useRef<ScrollView>(null);
  const ref = scrollViewRef ?? defaultRef;
  const scrollProps = useScreenScrollProps(onRefresh);
  useScrollToTop(ref);
  return (
    <ScrollView ref={ref} testID={testID} {...scrollProps}>
      {children}
    </ScrollView>
  );
}
