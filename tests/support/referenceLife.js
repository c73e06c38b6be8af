/** The rules about dates again, as plainly as they can be put. `frozen` has each snapshot's lines, by date. */
import { KINDS } from '@/domain/kind';

const isDebt = ({ kind }) => ['mortgage', 'loan', 'credit_card', 'other_debt'].includes(kind);
const lineOf = ({ id, name, kind, balance }) => ({ accountId: id, accountName: name, kind, balance });
const gap = (a, b) => Math.abs(Date.parse(a) - Date.parse(b));
/** Takes dates oldest first, so a tie goes to the older. */
const nearest = (dates, day) =>
  dates.reduce((best, date) => (gap(date, day) < gap(best, day) ? date : best), dates[0]);

export const worth = (lines) =>
  lines.reduce((total, line) => total + (isDebt(line) ? -line.balance : line.balance), 0n);

export function createLife() {
  const life = { today: '', live: [], frozen: {} };
  const accountOf = (line) => life.live.find(({ id }) => id === line.accountId);
  const dates = () =>
    Object.keys(life.frozen)
      .filter((date) => date <= life.today)
      .sort();

  function startingLines(date, isCorrection) {
    if (isCorrection) return life.frozen[date];
    const earlier = dates().findLast((each) => each < date);
    if (!earlier || dates().at(-1) <= date) return life.live.filter(({ archived }) => !archived).map(lineOf);
    return life.frozen[earlier].map((line) => {
      const account = accountOf(line);
      return account
        ? {
            ...line,
            accountName: account.name,
            ...(isDebt(account) === isDebt(line) && { kind: account.kind }),
          }
        : line;
    });
  }

  /** `typed` has amounts by account id. Those in `retyped` have been given another live balance since. */
  function save({ date, isCorrection, typed, retyped, sends }) {
    const lines = startingLines(date, isCorrection);
    const isNewest = date <= life.today && dates().every((each) => each <= date);
    for (const line of lines) {
      const [account, amount] = [accountOf(line), typed[line.accountId]];
      if (!account || isDebt(account) !== isDebt(line)) continue;
      const isNewer = account.balanceAsOf > date && account.balanceAsOf <= life.today;
      const reaches =
        !isNewer &&
        retyped !== account.id &&
        (!isCorrection || (isNewest && line.balance === account.balance));
      const isSent = sends && isNewest && !account.archived && amount !== account.balance;
      if (amount !== undefined && (reaches || isSent))
        Object.assign(account, { balance: amount, balanceAsOf: date, valuedOn: date });
      else if (reaches && line.balance === account.balance)
        Object.assign(account, { balanceAsOf: date, valuedOn: [account.valuedOn, date].sort()[0] });
    }
    life.frozen[date] = lines
      .map((line) => ({ ...line, balance: typed[line.accountId] ?? line.balance }))
      .sort((a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind));
  }

  function move(from, to) {
    life.frozen[to] = life.frozen[from];
    delete life.frozen[from];
    for (const line of life.frozen[to]) {
      const account = accountOf(line);
      if (account?.balanceAsOf !== from || account.balance !== line.balance) continue;
      if (account.valuedOn === from) account.valuedOn = to;
      account.balanceAsOf = [account.valuedOn, to].sort()[1];
    }
  }

  /** Each year that has a result, oldest first, with the dates that it runs between. */
  function years() {
    const all = dates();
    const results = [];
    for (let year = parseInt(all[0]), [start] = all; year <= parseInt(all.at(-1)); year += 1) {
      const end = nearest(
        all.filter((date) => date <= `${year + 1}-01-10`),
        `${year}-12-31`,
      );
      if (end > start) results.push([String(year), start, (start = end)]);
    }
    return results;
  }

  function periodStart(months) {
    const [year, month, day] = dates().at(-1).split('-').map(Number);
    const start = Math.min(Date.UTC(year, month - 1 - months, day), Date.UTC(year, month - months, 0));
    return nearest(dates().slice(0, -1), new Date(start).toJSON().slice(0, 10));
  }

  return Object.assign(life, { dates, startingLines, save, move, years, periodStart });
}
