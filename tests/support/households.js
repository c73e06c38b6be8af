/** Random data that the app could have made. */
import * as fc from 'fast-check';

import { shiftDays } from '@/domain/day';
import { productOf } from '@/domain/factor';
import { KINDS } from '@/domain/kind';
import { MAX_BALANCE } from '@/domain/money';
import { cleanName, cleanNote } from '@/domain/text';

import { account, snapshot } from './data';

const AWKWARD_NAMES = [
  'Savings',
  'savings',
  'Total',
  'Net worth',
  'Assets',
  'Date',
  'Note',
  'Currency',
  '=SUM(A1)',
  '-5.00',
  "'=x",
  'n/a',
  'constructor',
  '2024',
  'Jan 2024',
  'Cash (USD)',
  'Loan [cash]',
  'Sam\'s "big", pot; a|b',
  '普通預金',
  '👨‍👩‍👧 \\u0041',
];
const AWKWARD_NOTES = [
  '',
  '',
  'n/a',
  "'=x",
  "''",
  'Sold the car,\n"finally"',
  '=1+1',
  '1,200',
  '2024-01-31',
  '$5; €6',
];

const text = (maxLength) => fc.string({ unit: 'grapheme', maxLength });

export const anyName = fc.oneof(fc.constantFrom(...AWKWARD_NAMES), text(12).map(cleanName).filter(Boolean));
export const anyNote = fc.oneof(fc.constantFrom(...AWKWARD_NOTES), text(20).map(cleanNote));
export const anyKind = fc.constantFrom(...KINDS);
export const anyBalance = fc.oneof(
  fc.constantFrom(0n, 1n, MAX_BALANCE),
  fc.bigInt(0n, 10_000_000n),
  fc.bigInt(0n, MAX_BALANCE),
);

const anyFields = fc.record({ name: anyName, kind: anyKind, balance: anyBalance });
const sometimes = (arbitrary) => fc.option(arbitrary, { freq: 4 });

const anyFactor = fc.option(
  fc.record({
    mode: fc.constantFrom('units', 'share'),
    value: fc.bigInt(1n, 10n ** 10n),
    price: fc.bigInt(0n, 10n ** 13n),
  }),
  { freq: 2 },
);

const anyLine = fc
  .tuple(anyFields, anyFactor)
  .map(([fields, factor]) => (factor ? { ...fields, factor, balance: productOf(factor, 'EUR') } : fields));

/** Lines come and go, are renamed, change side and outlive their accounts. Snapshots are newest first. */
export const anyHousehold = fc
  .record({
    live: fc.array(sometimes(fc.tuple(anyFields, anyNote, fc.boolean(), anyFactor)), { maxLength: 6 }),
    past: fc.uniqueArray(
      fc.record({
        daysAgo: fc.nat(4000),
        note: anyNote,
        lines: fc.array(sometimes(anyLine), { maxLength: 6 }).filter((lines) => lines.some(Boolean)),
      }),
      { selector: ({ daysAgo }) => daysAgo, minLength: 1, maxLength: 6 },
    ),
  })
  .map(({ live, past }) => ({
    accounts: live.flatMap((entry, index) => {
      if (!entry) return [];
      const [{ name, kind, balance }, note, archived, factor] = entry;
      return account(name, kind, balance, { id: `a${index}`, note, archived, factor });
    }),
    snapshots: [...past]
      .sort((a, b) => a.daysAgo - b.daysAgo)
      .map(({ daysAgo, note, lines }) =>
        snapshot(
          shiftDays('2027-01-06', -daysAgo),
          lines.flatMap((line, index) => (line ? { ...line, id: `a${index}` } : [])),
          { note },
        ),
      ),
  }));
