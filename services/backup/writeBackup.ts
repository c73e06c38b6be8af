import type { Account } from '@/domain/account';
import { factorToJson } from '@/domain/factor';
import { toDecimal } from '@/domain/money';
import type { FullSnapshot, SnapshotLine } from '@/domain/snapshot';
import { inChunks, type OnProgress } from '@/utils/chunks';

import { BACKUP_FORMAT, BACKUP_VERSION, type Backup, type BackupSettings } from './format';

/** Named one by one, so that a new setting enters the file format only by choice. */
const settingsJson = (settings: BackupSettings): BackupSettings => ({
  baseCurrency: settings.baseCurrency,
  goal: settings.goal,
  targetMix: settings.targetMix,
  liquidOverrides: settings.liquidOverrides,
  alreadyHad: settings.alreadyHad,
  importMatches: settings.importMatches,
  reminderEnabled: settings.reminderEnabled,
  reminderEnabledAt: settings.reminderEnabledAt,
  reminderRecord: settings.reminderRecord,
  reminderFollowUp: settings.reminderFollowUp,
  reminderOffered: settings.reminderOffered,
  reminderFrequency: settings.reminderFrequency,
  reminderWeekday: settings.reminderWeekday,
  reminderDay: settings.reminderDay,
  reminderFirstMonth: settings.reminderFirstMonth,
  reminderTime: settings.reminderTime,
});

const accountJson = ({ balance, factor, ...account }: Account): object => ({
  ...account,
  balance: toDecimal(balance),
  factor: factor && factorToJson(factor),
});

function lineJson({ accountId, accountName, kind, balance, factor }: SnapshotLine): unknown[] {
  const plain = [accountId, accountName, kind, toDecimal(balance)];
  return factor ? [...plain, factorToJson(factor)] : plain;
}

const snapshotJson = ({ id, date, currency, note, createdAt, netWorth, lines }: FullSnapshot): string =>
  JSON.stringify({
    id,
    date,
    currency,
    note,
    createdAt,
    netWorth: toDecimal(netWorth),
    lines: lines.map(lineJson),
  });

export async function writeBackup(backup: Backup, onProgress?: OnProgress): Promise<string> {
  const head = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: backup.createdAt,
    settings: settingsJson(backup.settings),
    accounts: backup.accounts.map(accountJson),
  });
  // Snapshots are written in pieces, one to a line, so the screen can respond during a long history.
  const snapshots: string[] = [];
  await inChunks(
    backup.snapshots,
    (snapshot) => snapshot.lines.length,
    (chunk) => void snapshots.push(...chunk.map(snapshotJson)),
    onProgress,
  );
  return `${head.slice(0, -1)},"snapshots":[\n${snapshots.join(',\n')}\n]}\n`;
}
