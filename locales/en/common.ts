import type { Messages } from '@/locales/ko';

import { formatQuantity } from './plural';

export const commonMessages: Messages['common'] = {
  appName: 'CertRadar',
  notice:
    'CertRadar is not an official certification body.\nVerify each record with the institution.',

  all: 'All',
  back: 'Back',
  cancel: 'Cancel',
  clearText: 'Clear text',
  close: 'Close',
  delete: 'Delete',
  loading: 'Loading',
  retry: 'Retry',
  seeAll: 'See all',
  showFewer: 'Show fewer',
  undo: 'Undo',

  new: 'New',
  recalled: 'Recalled',
  unknownCountry: 'Unknown',
  unknownCompany: 'No company listed',
  openCompany: 'Open company analysis',
  recordCount: (count) => formatQuantity(count, 'record'),

  storageReadFailed: 'Could not read your saved data. Restart the app.',
  storageWriteFailed: 'Could not save to this device. Check its free space.',
  linkFailed: 'Could not open the link',
  showingEarlierData: 'Showing what was loaded earlier.',
  nextPageFailed: 'Could not load more',

  tabs: { index: 'Home', search: 'Search', statistics: 'Statistics', saved: 'Saved' },
  tabHasUpdates: 'Has updates',

  sources: { RRA: 'RRA radio', KC: 'KC safety' },
  agencies: { RRA: 'National Radio Research Agency', KC: 'SafetyKorea' },
  periods: { all: 'All', today: 'Today', '1w': '1 week', '1m': '1 month', '3m': '3 months' },
  statuses: { active: 'Active', changed: 'Changed or expired', cancelled: 'Cancelled' },
  statusReasons: {
    amended: 'Changed',
    expired: 'Expired',
    sanctioned: 'Under action',
    unknown: 'Status unknown',
    revoked: 'Cancelled',
    surrendered: 'Cancelled',
  },
  categories: {
    phone: 'Phones',
    tablet: 'Tablets',
    laptop: 'Laptops',
    computer: 'Computers',
    wearable: 'Wearables',
    audio: 'Audio',
    display: 'Displays',
    camera: 'Cameras',
    network: 'Network',
    wireless: 'Wireless',
    power: 'Power',
    battery: 'Batteries',
    appliance: 'Appliances',
    lighting: 'Lighting',
    electrical_part: 'Electrical parts',
    industrial: 'Industrial',
    vehicle: 'Vehicles',
    toy: 'Toys',
    children: 'Children',
    household: 'Household',
    other: 'Other',
  },

  errors: {
    offline: {
      title: 'No connection',
      message: 'Check your internet connection.\nYour saved records are still available.',
    },
    timeout: {
      title: 'Could not load data',
      message: 'The server is taking too long to answer. Try again.',
    },
    server: {
      title: 'Could not load data',
      message: 'This may be temporary. Try again in a moment.',
    },
    notFound: {
      title: 'Not found',
      message: 'The link is wrong, or the item is no longer available.',
    },
    render: {
      title: 'Could not show this screen',
      message: 'Your saved items are unaffected.',
    },
  },
  goHome: 'Go to Home',
};
