import { activeAccounts } from '@/domain/account';
import { newGoal, type GoalType } from '@/domain/goal';
import type { Money } from '@/domain/money';
import { totalsOf } from '@/domain/totals';

import { saveSettings, type Core, type Outcome } from './core';

export interface GoalActions {
  /** Replaces the goal. One that is met already is `invalid`. */
  setGoal(type: GoalType, target: Money): Promise<Outcome>;
  removeGoal(): Promise<Outcome>;
  markGoalAnnounced(): Promise<Outcome>;
}

export const goalActions = (core: Core): GoalActions => ({
  setGoal: (type, target) =>
    core.write(({ accounts, settings }) => {
      const goal = newGoal(type, target, totalsOf(activeAccounts(accounts)));
      return goal ? { settings: { ...settings, goal } } : 'invalid';
    }),

  removeGoal: () => saveSettings(core, () => ({ goal: null })),

  markGoalAnnounced: () =>
    saveSettings(core, ({ settings: { goal } }) => ({ goal: goal && { ...goal, wasAnnounced: true } })),
});
