import type { ReactElement } from 'react';
import { ActivityIndicator, type ViewProps } from 'react-native';

import { useMessages } from '@/contexts/LanguageContext';
import { useColors } from '@/contexts/ThemeContext';

/** Shows progress beside content that stays visible. */
export function Spinner({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const colors = useColors();
  const { common } = useMessages();
  return (
    <ActivityIndicator accessibilityLabel={common.loading} color={colors.accent} style={style} />
  );
}
