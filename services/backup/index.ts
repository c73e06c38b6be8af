export { BACKUP_LIMIT_MB, looksLikeBackup, type Backup } from './format';
export { readBackup } from './readBackup';
export { areDrafts } from './schema';
export { outgrowsBackup } from './size';
export { writeBackup } from './writeBackup';
