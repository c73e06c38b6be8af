import type { Account } from '@/domain/account';
import type { Instant } from '@/domain/day';
import type { Settings } from '@/domain/settings';
import type { FullSnapshot } from '@/domain/snapshot';

export const BACKUP_FORMAT = 'net-worth-backup';
export const BACKUP_VERSION = 3;
export const BACKUP_LIMIT_MB = 100;

/** The settings less those that describe this device's state. */
export type BackupSettings = Omit<
  Settings,
  | 'onboarded'
  | 'amountsHidden'
  | 'lockEnabled'
  | 'lapseAnnounced'
  | 'lastBackupAt'
  | 'backupPutOffAt'
  | 'keptCopy'
  | 'lastReminderTap'
  | 'reminderAwaitsPermission'
  | 'scheduledNotificationId'
>;

/** Everything but the entitlement. docs/file-formats.md describes the file. */
export interface Backup {
  createdAt: Instant;
  settings: BackupSettings;
  accounts: readonly Account[];
  /** Newest first. */
  snapshots: readonly FullSnapshot[];
}

/** Also true of one that is cut off. */
export const looksLikeBackup = (text: string): boolean =>
  /^\s*\{/.test(text) && text.slice(0, 200).includes(BACKUP_FORMAT);
