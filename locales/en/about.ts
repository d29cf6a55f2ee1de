import type { Messages } from '@/locales/ko';

export const aboutMessages: Messages['about'] = {
  title: 'About',
  version: (version) => `Version ${version}`,
  notice:
    "An information service built on public data, not an official certification body. Confirm records on each institution's official site.",

  sources: {
    title: 'Data sources',
    openSite: "Opens the agency's site",
    coverage: {
      RRA: 'Phones, laptops, earphones and other telecommunications equipment',
      KC: "Electrical, household and children's products, and their recalls",
    },
    exclusions: {
      RRA: 'Not covered: self-declarations, sanctions',
      KC: 'Not covered: supplier-verified products',
    },
    since: (date) => `Since ${date}`,
    updatedAt: (time) => `Updated ${time}`,
    categoryNote: "Categories are CertRadar's estimate, not the agencies' own.",
  },

  settings: {
    title: 'Settings',
    language: 'Language',
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  },

  privacy: {
    title: 'Privacy',
    summary: 'No user data is collected',
    details:
      'Saved items and recent searches are kept on this device, and notes never reach the server. To check for news, the app sends the public ids of saved records and companies, and the query and filters of each saved search. The server keeps none of them.',
  },

  clearData: {
    action: 'Clear local data',
    title: 'Clear local data?',
    message:
      'This removes your saved records, notes, companies and searches, recent searches, exported files and settings. It cannot be undone.',
    confirm: 'Clear everything',
    succeeded: 'Local data cleared',
    failed: 'Could not clear local data. Try again.',
  },
};
