import { useQueryClient } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { HomeContent } from '@/components/home/HomeContent';
import { HomeSkeleton } from '@/components/home/HomeSkeleton';
import { NewRecordsPill } from '@/components/home/NewRecordsPill';
import { focusSearch } from '@/components/navigation/searchLinks';
import { ErrorStateView } from '@/components/ui/ErrorStateView';
import { IconButton } from '@/components/ui/IconButton';
import { LogoMark } from '@/components/ui/LogoMark';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SearchFieldButton } from '@/components/ui/SearchFieldButton';
import { useMessages } from '@/contexts/LanguageContext';
import { useHome } from '@/hooks/useHome';
import { cacheHome } from '@/stores/cachedHomeStore';

export default function HomeScreen(): ReactElement {
  const messages = useMessages();
  const queryClient = useQueryClient();
  const scrollViewRef = useRef<ScrollView>(null);
  const { home, error, checkedAt, isFetching, refetchHome } = useHome();

  // Only while Home is visible, so that "Clear local data" is not followed by a new write.
  useFocusEffect(
    useCallback(() => {
      if (home) cacheHome(home);
    }, [home]),
  );

  function refreshHome(): Promise<unknown> {
    // Not awaited, so that slow news never keeps the refresh indicator on screen.
    void queryClient.invalidateQueries({ queryKey: ['news'] });
    return refetchHome();
  }

  function showNewRecords(): void {
    scrollViewRef.current?.scrollTo({ y: 0 });
    void refreshHome();
  }

  return (
    <Screen>
      <ScreenHeader title={messages.common.appName} leading={<LogoMark />}>
        <IconButton
          icon="information-circle-outline"
          label={messages.about.title}
          onPress={() => router.navigate('/about')}
        />
      </ScreenHeader>

      <ScreenScrollView testID="home" scrollViewRef={scrollViewRef} onRefresh={refreshHome}>
        <SearchFieldButton placeholder={messages.home.searchPlaceholder} onPress={focusSearch} />
        {home && (
          <HomeContent
            home={home}
            error={error}
            checkedAt={checkedAt}
            isFetching={isFetching}
            onRefresh={refreshHome}
          />
        )}
        {!home && error && <ErrorStateView error={error} onRetry={refreshHome} />}
        {!home && !error && <HomeSkeleton />}
      </ScreenScrollView>
      {home && <NewRecordsPill fetchedAt={home.fetchedAt} onPress={showNewRecords} />}
    </Screen>
  );
}
