import type { ReactElement } from 'react';

import { CompanySearch } from '@/components/companies/CompanySearch';
import { openCompany } from '@/components/navigation/links';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMessages } from '@/contexts/LanguageContext';

export default function CompaniesScreen(): ReactElement {
  const messages = useMessages();
  return (
    <Screen>
      <StackHeader title={messages.company.list.title} />
      <CompanySearch onSelect={openCompany} />
    </Screen>
  );
}
