import { z } from 'zod/v3';

import { withSoundOrder } from '@/domain/account';
import { valuedOnFrom } from '@/domain/age';
import { isDay, type Day } from '@/domain/day';
import { isUsableId } from '@/domain/draft';
import { factorFromJson, factorToJson, givesBalance, isValidFactor, type FactorJson } from '@/domain/factor';
import { GOAL_TYPES, type Goal } from '@/domain/goal';
import { KINDS, type Kind } from '@/domain/kind';
import { fromDecimal, toDecimal, type Money } from '@/domain/money';
import { FREQUENCIES, LATEST_FIXED_DAY } from '@/domain/reminder';
import { makeSnapshot, newestFirst, type FullSnapshot } from '@/domain/snapshot';
import { targetMixError } from '@/domain/targetMix';
import { cleanNote, nameError, noteTooLong, repairedName } from '@/domain/text';
import { inChunks, type OnProgress } from '@/utils/chunks';

import { BACKUP_FORMAT, BACKUP_VERSION, looksLikeBackup, type Backup } from './format';
import { upgradeSettings } from '../earlierSettings';
import { FileError } from '../files/fileError';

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
const allDiffer = (values: unknown[]): boolean => new Set(values).size === values.length;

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

const snapshotSchema = z.object({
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

const fileSchema = z.object({
  createdAt: instant,
  settings: z.object({
    baseCurrency: currency,
    goal: goalSchema.nullable().default(null),
    targetMix: z
      .record(z.enum(KINDS), z.number())
      .refine((mix) => !targetMixError(mix))
      .nullish(),
    liquidOverrides: z.record(id, z.boolean()).optional(),
    alreadyHad: z.array(id).refine(allDiffer).optional(),
    reminderEnabled: z.boolean(),
    reminderEnabledAt: instant.nullable(),
    reminderBefore: z.object({ day, answeredFrom: day, isSkipped: z.boolean() }).nullish(),
    reminderRecord: z.array(reminderSchema).optional(),
    reminderFollowUp: z.boolean().optional(),
    reminderOffered: z.boolean(),
    reminderFrequency: z.enum(FREQUENCIES),
    reminderWeekday: between(1, 7),
    reminderDay: between(1, LATEST_FIXED_DAY).or(z.literal('last')),
    reminderFirstMonth: between(1, 3),
    reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  }),
  accounts: z.array(accountSchema).refine((accounts) => allDiffer(accounts.map((account) => account.id))),
  snapshots: z.array(z.object({ lines: z.custom<unknown[]>(Array.isArray) }).passthrough()),
});

const stampSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number().int().positive() });

/** Names the account or the snapshot at fault, by its place in the file. */
function damagedAt([part, index]: (string | number)[]): FileError {
  if (part === 'settings') return new FileError('backupBadSettings');
  if (typeof index !== 'number') return new FileError('backupDamaged');
  return new FileError(part === 'accounts' ? 'backupBadAccount' : 'backupBadSnapshot', { place: index + 1 });
}

function checked<Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  value: unknown,
  ...path: (string | number)[]
): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw damagedAt([...path, ...(result.error.issues[0]?.path ?? [])]);
  return result.data;
}

/** `names` remembers each id and name that has been checked, since they repeat from one snapshot to the next. */
function toSnapshot(
  json: unknown,
  index: number,
  names: Map<string, [written: string, name: string]>,
): FullSnapshot {
  const { netWorth, lines, ...head } = checked(snapshotSchema, json, 'snapshots', index);
  function nameOf(accountId: string, written: string): string {
    const known = names.get(accountId);
    if (known?.[0] === written) return known[1];
    const name = repairedName(written);
    if (nameError(name) || !isUsableId(accountId)) throw damagedAt(['snapshots', index]);
    names.set(accountId, [written, name]);
    return name;
  }
  const snapshot = makeSnapshot(
    head,
    lines.map(([accountId, name, kind, balance, factor]) => ({
      accountId,
      accountName: nameOf(accountId, name),
      kind,
      balance: fromDecimal(balance),
      ...(factor && { factor: factorFromJson(factor) }),
    })),
  );
  if (toDecimal(snapshot.netWorth) !== netWorth) throw new FileError('backupBadSum', { date: head.date });
  return snapshot;
}

function* historyOf(
  id: string,
  snapshots: readonly FullSnapshot[],
): Generator<{ date: Day; balance: Money }> {
  for (const { date, lines } of snapshots) {
    const line = lines.find(({ accountId }) => accountId === id);
    if (line) yield { date, balance: line.balance };
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new FileError(looksLikeBackup(text) ? 'backupCutOff' : 'notBackup');
  }
}

/** Checks the whole file before anything is written. Rejects with a `FileError`. */
export async function readBackup(text: string, onProgress?: OnProgress): Promise<Backup> {
  const json = parseJson(text);
  const stamp = stampSchema.safeParse(json);
  if (!stamp.success) throw new FileError('notBackup');
  if (stamp.data.version > BACKUP_VERSION) throw new FileError('backupNewer');

  const file = checked(fileSchema, json);
  const snapshots: FullSnapshot[] = [];
  const names = new Map<string, [string, string]>();
  await inChunks(
    file.snapshots,
    (snapshot) => snapshot.lines.length,
    (chunk) => chunk.forEach((snapshot) => snapshots.push(toSnapshot(snapshot, snapshots.length, names))),
    onProgress,
  );
  if (!allDiffer(snapshots.map((each) => each.id)) || !allDiffer(snapshots.map((each) => each.date))) {
    throw damagedAt(['snapshots']);
  }
  snapshots.sort(newestFirst);
  const accounts = file.accounts.map((account) => {
    const { balance, balanceAsOf } = account;
    const valuedOn = account.valuedOn ?? valuedOnFrom(balance, balanceAsOf, historyOf(account.id, snapshots));
    return { ...account, valuedOn, factorSince: account.factorSince ?? valuedOn };
  });
  return { ...file, settings: upgradeSettings(file.settings), accounts: withSoundOrder(accounts), snapshots };
}
