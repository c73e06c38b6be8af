import { accounts } from './accounts';
import { common } from './common';
import { data } from './data';
import { purchases } from './purchases';
import { reminders } from './reminders';
import { snapshots } from './snapshots';

/** Hermes has no plural rules, so i18next tells only `_one` from `_other`. */
export const en = { ...common, ...accounts, ...snapshots, ...reminders, ...purchases, ...data } as const;
