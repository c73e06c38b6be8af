import { z } from 'zod/v3';

import { isDay } from '@/domain/day';
import { isUsableId, type Drafts } from '@/domain/draft';
import { factorFromJson, factorToJson, givesBalance, isValidFactor, type FactorJson } from '@/domain/factor';
import { GOAL_TYPES, type Goal } from '@/domain/goal';
import { KINDS, type Kind } from '@/domain/kind';
import { fromDecimal } from '@/domain/money';
import { FREQUENCIES, LATEST_FIXED_DAY } from '@/domain/reminder';
import { targetMixError } from '@/domain/targetMix';
import { cleanNote, nameError, noteTooLong, repairedName } from '@/domain/text';

import { BACKUP_FORMAT } from './format';

const BALANCE = /^\d{1,12}\.\d\d$/;

const id = z.string().refine(isUsableId);
const day = z.string().refine(isDay);
const instant = z.string().datetime();
const currency = z.string().regex(/^[A-Z]{3}$/);
const note = z
  .string()
  .transform(cleanNote)
  .refine((text) => !noteTooLong(text));
const between = (min: number, max: number): z.ZodNumber => z.number().int().min(min).max(max);
export const allDiffer = (values: unknown[]): boolean => new Set(values).size === values.length;

/** Stops at the first bad item. `z.array` describes every one, which can take more memory than a phone has. */
const listOf = <Item>(
  schema: z.ZodType<Item, z.ZodTypeDef, unknown>,
): z.ZodType<Item[], z.ZodTypeDef, unknown> =>
  z.custom<unknown[]>(Array.isArray).transform((values, context) => {
    const items: Item[] = [];
    for (const value of values) {
      const { success, data } = schema.safeParse(value);
      if (!success) {
        context.addIssue({ code: 'custom', path: [items.length], fatal: true });
        break;
      }
      items.push(data);
    }
    return items;
  });

const recordOf = <Value>(
  key: z.ZodType<string>,
  value: z.ZodType<Value>,
): z.ZodType<Record<string, Value>, z.ZodTypeDef, unknown> =>
  z.custom<Record<string, Value>>(
    (record) =>
      z.getParsedType(record) === 'object' &&
      Object.keys(record).every(
        (each) => key.safeParse(each).success && value.safeParse(record[each]).success,
      ),
  );

const FIGURE = /^\d{1,24}\.\d{1,8}$/;

function isFactor(json: Partial<FactorJson> | null): json is FactorJson {
  const { mode, value, price } = json ?? {};
  if ((mode !== 'units' && mode !== 'share') || typeof value !== 'string' || typeof price !== 'string')
    return false;
  if (!FIGURE.test(value) || !FIGURE.test(price)) return false;
  const factor = factorFromJson({ mode, value, price });
  const written = factorToJson(factor);
  return written.value === value && written.price === price && isValidFactor(factor);
}

// Checked by hand: there may be half a million lines, and a tuple schema takes ten times as long.
const isLine = (line: unknown): boolean =>
  Array.isArray(line) &&
  line.every((part, index) => index > 3 || (typeof part === 'string' && part !== '')) &&
  KINDS.includes(line[2]) &&
  BALANCE.test(line[3]) &&
  (line.length === 4 ||
    (line.length === 5 && isFactor(line[4]) && givesBalance(factorFromJson(line[4]), fromDecimal(line[3]))));

export const snapshotSchema = z.object({
  id,
  date: day,
  currency,
  note,
  createdAt: instant,
  netWorth: z.string(),
  lines: z.custom<
    [accountId: string, accountName: string, kind: Kind, balance: string, factor?: FactorJson][]
  >(
    (lines) =>
      Array.isArray(lines) &&
      lines.length > 0 &&
      lines.every(isLine) &&
      allDiffer(lines.map((line) => line[0])),
  ),
});

const total = z.string().regex(/^-?\d{1,24}\.\d\d$/);
const goalSchema = z
  .object({ type: z.enum(GOAL_TYPES), start: total, target: total, wasAnnounced: z.boolean() })
  .pipe(z.custom<Goal>(({ start, target }) => fromDecimal(start) < fromDecimal(target)));

// What has a default, or is optional, is absent from an earlier version.
const accountSchema = z.object({
  id,
  name: z
    .string()
    .transform(repairedName)
    .refine((name) => nameError(name) === null),
  kind: z.enum(KINDS),
  balance: z.string().regex(BALANCE).transform(fromDecimal),
  note,
  archived: z.boolean(),
  sortOrder: z.number(),
  balanceAsOf: day,
  valuedOn: day.optional(),
  factorSince: day.optional(),
  factor: z.custom<FactorJson>(isFactor).transform(factorFromJson).nullable().default(null),
  createdAt: instant,
  updatedAt: instant,
});

const reminderSchema = z.object({
  day,
  cameAt: instant,
  keptFrom: day,
  recordedAt: instant,
  isSkipped: z.boolean().optional(),
  snoozedUntil: instant.optional(),
  savedWhileDue: id.optional(),
});

export const fileSchema = z.object({
  createdAt: instant,
  settings: z.object({
    baseCurrency: currency,
    goal: goalSchema.nullable().default(null),
    targetMix: recordOf(z.enum(KINDS), z.number())
      .refine((mix) => !targetMixError(mix))
      .nullish(),
    liquidOverrides: recordOf(id, z.boolean()).optional(),
    alreadyHad: listOf(id).refine(allDiffer).optional(),
    importMatches: listOf(
      z.object({ heading: z.string(), accountId: id.nullable(), isWhole: z.boolean() }),
    ).optional(),
    reminderEnabled: z.boolean(),
    reminderEnabledAt: instant.nullable(),
    reminderBefore: z.object({ day, answeredFrom: day, isSkipped: z.boolean() }).nullish(),
    reminderRecord: listOf(reminderSchema).optional(),
    reminderFollowUp: z.boolean().optional(),
    reminderOffered: z.boolean(),
    reminderFrequency: z.enum(FREQUENCIES),
    reminderWeekday: between(1, 7),
    reminderDay: between(1, LATEST_FIXED_DAY).or(z.literal('last')),
    reminderFirstMonth: between(1, 3),
    reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  }),
  accounts: listOf(accountSchema).refine((accounts) => allDiffer(accounts.map((account) => account.id))),
  snapshots: z.custom<unknown[]>(Array.isArray),
});

export const stampSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().int().positive(),
});

const draftsSchema = z.record(
  z.object({
    day: day.nullable(),
    date: z.string().nullable(),
    source: z.enum(['live', 'earlier', 'saved', 'empty']).nullable(),
    rows: z.record(
      z.object({
        accountName: z.string(),
        kind: z.enum(KINDS),
        liveBalance: z.string().regex(/^\d+$/).optional(),
        givenForDate: z.array(z.string()),
      }),
    ),
    note: z.string().nullable(),
    noteFrom: z.string(),
  }),
);

/** Drafts are in no backup, but travel beside one when data is salvaged or gone back to. */
export const areDrafts = (value: unknown): value is Drafts => draftsSchema.safeParse(value).success;
