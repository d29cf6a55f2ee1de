import type { ReactElement } from 'react';

import { SearchScreen } from '@/components/search/SearchScreen';

export default function SearchTab(): ReactElement {
  return <SearchScreen />;
}
