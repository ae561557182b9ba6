export const settings = {
  title: 'Settings',
  theme: 'Theme',
  themes: { dark: 'Dark', light: 'Light', system: 'System' },
  themeHint: 'Light is easier to read in the sun.',
  language: 'Language',
  languages: { en: 'English', fr: 'Français', system: 'System' },
  version: 'Chalkline {{version}}',
  export: {
    title: 'Export my data',
    message: 'A ZIP of CSV and JSON files with all your classes and results.',
    start: 'Prepare an export',
    restart: 'Prepare a new one',
    preparing: 'Preparing your export… {{percent}}%',
    ready: 'Your export of {{date}} is ready. It is deleted on {{expiryDate}}.',
    failed: 'The export could not be prepared. Try again.',
    download: 'Download',
  },
};
