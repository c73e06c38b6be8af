import { newGoal, type GoalType } from '@/domain/goal';
import type { Money } from '@/domain/money';
import { targetMixError, type TargetMix } from '@/domain/targetMix';

import { saveSettings, type Core, type Outcome } from './core';
import { liveStanding } from './selectors';

export interface GoalActions {
  /** Replaces the goal. One that is met already is `invalid`. */
  setGoal(type: GoalType, target: Money): Promise<Outcome>;
  removeGoal(): Promise<Outcome>;
  dismissGoalReached(): Promise<Outcome>;
  /** Null removes it. */
  setTargetMix(mix: TargetMix | null): Promise<Outcome>;
}

export const goalActions = (core: Core): GoalActions => ({
  setGoal: (type, target) =>
    core.write((state) => {
      const goal = newGoal(type, target, liveStanding(state, type));
      return goal ? { settings: { ...state.settings, goal } } : 'invalid';
    }),

  removeGoal: () => saveSettings(core, () => ({ goal: null })),

  dismissGoalReached: () =>
    saveSettings(core, ({ settings: { goal } }) => ({ goal: goal && { ...goal, wasAnnounced: true } })),

  setTargetMix: async (targetMix) =>
    targetMix && targetMixError(targetMix) ? 'invalid' : saveSettings(core, () => ({ targetMix })),
});
