/** The rest of the phone: its region, its connection, and what the user does in the system's own dialogs. */
export const LOCALES = {
  'en-GB': { regionCode: 'GB', currencyCode: 'GBP', decimalSeparator: '.', digitGroupingSeparator: ',' },
  'en-US': { regionCode: 'US', currencyCode: 'USD', decimalSeparator: '.', digitGroupingSeparator: ',' },
  'de-DE': {
    regionCode: 'DE',
    currencyCode: null,
    languageCurrencyCode: 'EUR',
    decimalSeparator: ',',
    digitGroupingSeparator: '.',
  },
};

const fresh = () => ({
  locale: LOCALES['en-GB'],
  calendar: { uses24hourClock: true, firstWeekday: 2 },
  online: true,
  /** The moment that the user picks in Android's next dialog. */
  picks: null,
  /** The text of the file that the user chooses next. */
  chooses: null,
  /** Each file handed to the share sheet. */
  shared: [],
  /** The folder that the user picks next, or null if they cancel. */
  folder: 'file:///mock/picked',
  hasPasscode: true,
  /** What the phone's own unlock gives next: null for success, an error's code, a rejection, or a promise of one. */
  unlockError: null,
  timesAsked: 0,
  excludedFromBackup: [],
  /** The errors written to the system's log. */
  log: [],
});

export const device = { ...fresh(), reset: () => Object.assign(device, fresh()) };
