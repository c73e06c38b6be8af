import * as fc from 'fast-check';

import { followZone, toLocalDateTime, fromLocalDateTime } from '@/domain/zone';

afterEach(() => followZone(null));

const ZONES = [
  'America/Los_Angeles',
  'Europe/London',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'America/Santiago',
];
/** The nights on which those clocks change, and an ordinary one. */
const NIGHTS = [
  '2027-03-14',
  '2027-11-07',
  '2027-03-28',
  '2027-10-31',
  '2027-04-04',
  '2027-10-03',
  '2027-09-05',
  '2027-01-06',
];

test('a zone that the engine is not in reads as it would if the engine were', () => {
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), fc.constantFrom(...NIGHTS), fc.nat(15), (zone, day, quarters) => {
      const reading = `${day}T0${Math.floor(quarters / 4)}:${['00', '15', '30', '45'][quarters % 4]}`;
      globalThis.setTimeZone(zone);
      followZone(null);
      const expected = new Date(reading);
      const readsAs = toLocalDateTime(expected);
      expect(fromLocalDateTime(reading)).toEqual(expected);
      globalThis.setTimeZone('UTC');
      followZone(zone);
      expect([fromLocalDateTime(reading), toLocalDateTime(expected)]).toEqual([expected, readsAs]);
    }),
    { numRuns: 600 },
  );
});

test('a name that is no zone leaves the engine’s own', () => {
  followZone('Nowhere/Special');
  expect(toLocalDateTime(new Date('2027-01-06T23:30Z'))).toBe('2027-01-06T23:30');
});
