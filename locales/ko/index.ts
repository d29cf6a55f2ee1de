import { aboutMessages } from './about';
import { chartsMessages } from './charts';
import { commonMessages } from './common';
import { companyMessages } from './company';
import { compareMessages } from './compare';
import { detailMessages } from './detail';
import { exportMessages } from './export';
import { homeMessages } from './home';
import { savedMessages } from './saved';
import { searchMessages } from './search';
import { statisticsMessages } from './statistics';

export const ko = {
  about: aboutMessages,
  charts: chartsMessages,
  common: commonMessages,
  company: companyMessages,
  compare: compareMessages,
  detail: detailMessages,
  export: exportMessages,
  home: homeMessages,
  saved: savedMessages,
  search: searchMessages,
  statistics: statisticsMessages,
};

/** Korean defines the message keys. A message with parameters is a function. */
export type Messages = typeof ko;
