import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useMessages } from '@/contexts/LanguageContext';

import { IconButton } from './IconButton';

function navigateBack(): void {
  // A screen opened by a deep link can be the only entry in the stack.
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton(): ReactElement {
  const messages = useMessages();
  return <IconButton icon="chevron-back" label={messages.common.back} onPress={navigateBack} />;
}
