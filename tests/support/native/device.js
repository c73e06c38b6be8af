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
  calendar: { uses24hourClock: true, firstWeekday: 2, timeZone: 'UTC' },
  online: true,
  /** What the user sets the next picker to, as `YYYY-MM-DDTHH:mm`, and what the last one opened on. */
  picks: null,
  pickerShowed: null,
  pickerLatest: null,
  /** The hours that the system's clock is ahead of UTC on a picker's date, which the engine need not agree with. */
  pickerOffset: 0,
  /** There is no layout here. A tall window lets a list show up to 200 rows. */
  listHeight: 12_000,
  /** The text of the file that the user chooses next. */
  chooses: null,
  /** Each file handed to the share sheet. */
  shared: [],
  /** How the next "save as" ends: `saved`, `cancelled` or `full`. */
  saveAs: 'saved',
  saved: [],
  printed: [],
  /** The code that printing fails with next. */
  printError: null,
  nativeCalls: [],
  hasPasscode: true,
  /** What the phone's own unlock gives next: null for success, an error's code, a rejection, or a promise of one. */
  unlockError: null,
  timesAsked: 0,
  excludedFromBackup: [],
  /** The errors written to the system's log. */
  log: [],
});

export const device = { ...fresh(), reset: () => Object.assign(device, fresh()) };

/** Works a picker as the system does: in the zone that it is given, or else in the system's own. */
export function workPicker(value, timeZoneName, maximumDate) {
  const offset = timeZoneName
    ? -Date.parse(`1970-01-01 00:00 ${timeZoneName}`)
    : device.pickerOffset * 3_600_000;
  device.pickerLatest = maximumDate;
  device.pickerShowed = new Date(value + offset).toJSON().slice(0, 16);
  return { timestamp: Date.parse(`${device.picks}:00Z`) - offset, utcOffset: offset / 60_000 };
}
