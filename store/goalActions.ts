import { newGoal, type GoalType } from '@/domain/goal';
import type { Money } from '@/domain/money';

import { saveSettings, type Core, type Outcome } from './core';

export interface GoalActions {
  /** Replaces the goal. One that is met already is `invalid`. */
  setGoal(type: GoalType, target: Money): Promise<Outcome>;
  removeGoal(): Promise<Outcome>;
  dismissGoalReached(): Promise<Outcome>;
}

export const goalActions = (core: Core): GoalActions => ({
  setGoal: (type, target) =>
    core.write(({ position, settings }) => {
      const goal = newGoal(type, target, position.totals);
      return goal ? { settings: { ...settings, goal } } : 'invalid';
    }),

  removeGoal: () => saveSettings(core, () => ({ goal: null })),

  dismissGoalReached: () =>
    saveSettings(core, ({ settings: { goal } }) => ({ goal: goal && { ...goal, wasAnnounced: true } })),
});
