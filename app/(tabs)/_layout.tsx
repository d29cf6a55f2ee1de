import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/navigation/TabBar';
import { useSavedCompanyNews, useSavedRecordNews } from '@/hooks/useSavedNews';

export default function TabsLayout(): ReactElement {
  const recordNews = useSavedRecordNews();
  const companyNews = useSavedCompanyNews();
  const badgedTab = recordNews.length + companyNews.length > 0 ? 'saved' : null;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} badgedTab={badgedTab} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="search" />
      <Tabs.Screen name="statistics" />
      <Tabs.Screen name="saved" />
    </Tabs>
  );
}
