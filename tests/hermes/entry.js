/** Prints what the logic gives, line by line. `run.js` compares Hermes' lines with Node's. */
import { parseAmount } from '@/domain/amountText';
import { dayOf, shiftDays } from '@/domain/day';
import { NEW_SNAPSHOT } from '@/domain/draft';
import { forecastOf, progressOf } from '@/domain/goal';
import { lastMonths, yearsOf } from '@/domain/period';
import { momentOn, nextTimes } from '@/domain/reminder';
import { stateOf } from '@/domain/reminderRecord';
import { beginTyping, pressKey } from '@/domain/typing';
import { createSandboxBilling } from '@/services/billing/sandboxBilling';
import { outcomeOf, propose } from '@/services/csv';
import { createApp } from '@/store/createApp';
import { dueDay, notificationPlan } from '@/store/selectors';
import { createFormat } from '@/utils/format';

import amounts from '../fixtures/amounts.json';
import sums from '../fixtures/sums.json';
import { createMemoryFiles } from '../support/memory/files';
import { createMemoryRepository } from '../support/memory/repository';
import { createMemoryScheduler } from '../support/memory/scheduler';
import { openSheet } from '../support/sheet';

const plain = (_key, value) =>
  typeof value === 'bigint' ? `${value}n` : value instanceof Map ? [...value] : value;
// In ASCII, so that the two consoles cannot differ.
const escaped = (text) => text.replace(/[^ -~]/g, (unit) => `\\u${unit.charCodeAt(0).toString(16)}`);
const say = (...values) => print(escaped(JSON.stringify(values, plain)));

const SEPARATORS = [
  { decimal: '.', group: ',' },
  { decimal: ',', group: '.' },
  { decimal: ',', group: '\u00a0' },
];

function typing() {
  for (const separators of SEPARATORS) {
    for (const { keys, was = '', typed, pasted, currency = 'USD' } of [...sums, ...amounts]) {
      const rules = { separators, currency, quantity: 'money' };
      const pressed = (keys?.split(' ') ?? []).map(
        (key) => ({ '.': 'decimal', '⌫': 'backspace' })[key] ?? key,
      );
      const { text } = pressed.reduce((now, key) => pressKey(now, key, rules), beginTyping(was, rules));
      const reading = parseAmount(typed ?? pasted ?? text, rules);
      const format = createFormat({ separators, groupsInLakhs: currency === 'INR' }, currency);
      const { amount = 0n } = reading;
      say('typing', text, reading, format.compact(amount), format.change(-12_345n, amount * 100n));
    }
  }
}

async function newApp(clock, timeZone = () => null) {
  let lastId = 0;
  const saved = new Map();
  const storage = {
    getItem: (key) => saved.get(key) ?? null,
    setItem: (key, value) => saved.set(key, value),
  };
  const services = {
    repository: createMemoryRepository(),
    billing: createSandboxBilling(storage, clock),
    scheduler: createMemoryScheduler(),
    files: createMemoryFiles(),
    lock: null,
    network: { isOnline: async () => true },
    clock,
    timeZone,
    newId: () => `id-${(lastId += 1)}`,
  };
  const { store, actions } = createApp(services);
  await actions.open();
  await actions.finishOnboarding('EUR');
  await actions.buy('lifetime');
  return { ...services, actions, state: store.getState };
}

/** Two years of a household, with a leap day, the clock changes and a stay abroad. */
async function years() {
  let now = momentOn('2027-01-06', '23:30');
  let zone = 'home';
  const { actions, state, scheduler, files, repository } = await newApp(
    () => now,
    () => zone,
  );
  const [separators] = SEPARATORS;
  for (const [name, kind] of [
    ['Giro 👨‍👩‍👧', 'cash'],
    ['=Pension', 'investment'],
    ['Prêt', 'loan'],
  ])
    await actions.addAccounts([
      {
        name,
        kind,
        balance: 99_999_999_999_999n / BigInt(name.length),
        note: '',
        factor: null,
      },
    ]);
  say('goal', await actions.setGoal('netWorth', 10n ** 14n), await actions.switchReminders(true));
  for (let step = 0; step < 73; step += 1) {
    now = momentOn(shiftDays(dayOf(now), 10), ['00:10', '02:30', '09:00', '23:50'][step % 4]);
    zone = step >= 40 && step < 55 ? 'Pacific/Auckland' : 'home';
    await actions.resume();
    const reminderFrequency = ['monthly', 'weekly', 'quarterly'][step % 3];
    if (step % 8 === 0)
      await actions.changeSchedule({
        reminderFrequency,
        reminderDay: step % 16 ? 'last' : 14,
        reminderTime: '02:30',
      });
    const due = dueDay(state());
    if (due && step % 5 === 0) await actions.snoozeReminder();
    else if (due && step % 7 === 0) await actions.skipReminder();
    else if (step % 3 === 0) {
      const sheet = await openSheet({ actions, state }, { date: shiftDays(state().today, -(step % 4)) });
      const draft = sheet.type({ [sheet.rows[0].accountName]: `${step + 1} × 9999999999.99 ÷ 3` });
      say('save', await actions.saveSnapshot({ key: NEW_SNAPSHOT, draft, separators, replace: false }));
    }
    const { settings, snapshots, reminders, today } = state();
    const { rule, silentDay } = notificationPlan(state());
    say(
      'reminders',
      now,
      today,
      due,
      silentDay,
      scheduler.extras,
      nextTimes(rule, now, 3),
      reminders.map((each, index) => [each.day, stateOf(each, reminders[index + 1], snapshots, now)]),
    );
    say(
      'periods',
      [3, 12].map((months) => lastMonths(snapshots, months)[0]),
      yearsOf(snapshots).map(({ name, start }) => [name, start.date]),
    );
    say(
      'goal',
      progressOf(settings.goal, snapshots[0].netWorth),
      forecastOf(
        settings.goal,
        ...[snapshots.at(-1), snapshots[0]].map(({ date, netWorth }) => ({ date, standing: netWorth })),
        today,
      ),
    );
  }
  await actions.exportCsv('save');
  await actions.exportBackup('save');
  say('files', files.saved);
  files.chosen = files.saved[1].text;
  say('restore', await actions.restoreBackup(await actions.pickBackup()), await repository.load());
  return files.saved.map(({ text }) => text);
}

async function reading(text) {
  const now = momentOn('2029-01-06', '12:00');
  const { actions, state, files, repository } = await newApp(() => now);
  files.chosen = text;
  say('backup', await actions.pickBackup().catch(({ message }) => message));
  await actions.pickCsv();
  const file = await actions.readCsv({}).catch(({ message }) => ({ message }));
  if (!file.dates) return say('import', file);
  const proposed = propose(file, state());
  const choices = proposed.map((choice) => ({
    ...choice,
    use: choice.use ?? 'account',
    isClosed: choice.isClosed ?? false,
    takesUnreadableAsEmpty: true,
  }));
  const plan = { file, choices, replace: false };
  say('import', proposed, outcomeOf(plan, state()), await actions.importHistory(plan));
  say('imported', state().accounts, await repository.fullSnapshots(''));
}

async function main() {
  typing();
  for (const text of [...(await years()), ...globalThis.SAMPLE_FILES]) await reading(text);
  print('The end');
}

main().catch((error) => print(`Failed: ${error.stack}`));
