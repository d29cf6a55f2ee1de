import type { ReactElement } from 'react';

import { AppCard } from '@/components/about/AppCard';
import { PrivacySection } from '@/components/about/PrivacySection';
import { SettingsSection } from '@/components/about/SettingsSection';
import { SourcesSection } from '@/components/about/SourcesSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMessages } from '@/contexts/LanguageContext';

export default function AboutScreen(): ReactElement {
  const messages = useMessages();
  return (
    <Screen>
      <StackHeader title={messages.about.title} />
      <ScreenScrollView>
        <AppCard />
        <SourcesSection />
        <SettingsSection />
        <PrivacySection />
      </ScreenScrollView>
    </Screen>
  );
}
