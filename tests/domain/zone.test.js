import * as fc from 'fast-check';

import { inZone, LAUNCH_ZONE, zoneNamed, toLocalDateTime, fromLocalDateTime } from '@/domain/zone';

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
      const dateTime = `${day}T0${Math.floor(quarters / 4)}:${['00', '15', '30', '45'][quarters % 4]}`;
      globalThis.setTimeZone(zone);
      const expected = new Date(dateTime);
      const readsAs = toLocalDateTime(inZone(expected, LAUNCH_ZONE));
      expect(fromLocalDateTime(dateTime, LAUNCH_ZONE)).toEqual(expected);
      globalThis.setTimeZone('UTC');
      expect([
        fromLocalDateTime(dateTime, zoneNamed(zone)),
        toLocalDateTime(inZone(expected, zoneNamed(zone))),
      ]).toEqual([expected, readsAs]);
    }),
    { numRuns: 600 },
  );
});

test('a name that is no zone leaves the engine’s own', () => {
  expect(toLocalDateTime(inZone('2027-01-06T23:30Z', zoneNamed('Nowhere/Special')))).toBe('2027-01-06T23:30');
});
