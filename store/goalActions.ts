import { activeAccounts } from '@/domain/account';
import { newGoal, type Goal, type GoalType } from '@/domain/goal';
import type { Money } from '@/domain/money';
import { totalsOf } from '@/domain/totals';
import type { Change } from '@/services/repository/types';

import type { AppState, Core, Outcome } from './core';

export interface GoalActions {
  /** Replaces the goal. One that is met already is `invalid`. */
  setGoal(type: GoalType, target: Money): Promise<Outcome>;
  removeGoal(): Promise<Outcome>;
  markGoalAnnounced(): Promise<Outcome>;
}

const withGoal = ({ settings }: AppState, goal: Goal | null): Change => ({ settings: { ...settings, goal } });

export const goalActions = ({ write }: Core): GoalActions => ({
  setGoal: (type, target) =>
    write((state) => {
      const goal = newGoal(type, target, totalsOf(activeAccounts(state.accounts)));
      return goal ? withGoal(state, goal) : 'invalid';
    }),

  removeGoal: () => write((state) => withGoal(state, null)),

  markGoalAnnounced: () =>
    write((state) => withGoal(state, state.settings.goal && { ...state.settings.goal, wasAnnounced: true })),
});
