import { KINDS, sideOf, type Kind } from '@/domain/kind';

import { PATTERN_LENGTH } from './limits';

/** Lower case, without accents or punctuation, so that `Student_Loan` and `PRÊT` match plain patterns. */
const plain = (text: string): string =>
  text
    .slice(0, PATTERN_LENGTH)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s_\-:.,*()[\]$€£¥]+/g, ' ')
    .trim();

/** Names match whatever their case, spacing, or the quotes and dashes that autocorrect curls. */
export const nameKey = (name: string): string =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[‐–—]/g, '-')
    .replace(/[\s_]+/g, ' ');

function firstMatch<Key extends string>(
  patterns: Partial<Record<Key, RegExp>>,
  text: string,
): Key | undefined {
  const wanted = plain(text);
  return (Object.keys(patterns) as Key[]).find((key) => patterns[key]?.test(wanted));
}

const whole = (pattern: string): RegExp => new RegExp(`^(?:${pattern})$`);

/** Japanese has no spaces, so its words match anywhere. */
const word = (pattern: string, ...japanese: string[]): RegExp =>
  new RegExp([`\\b(?:${pattern})\\b`, ...japanese].join('|'));

const TOTAL = '(?:grand |sub ?)?totals?|sum|summe|gesamt|totaal|totale|合計';
const ASSETS = 'assets?|aktiva|actifs?|activos|資産';
const DEBTS = 'liabilit(?:y|ies)|debts?|passiva|schulden|verbindlichkeiten|passifs?|dettes|pasivos|負債';
const NET =
  'net|net ?worth|net assets|netto|(?:netto|gesamt|rein)?vermogen|patrimoine(?: net)?|patrimonio(?: neto)?|純資産';
const GROUPS =
  'cash|savings|investments?|retirement|property|real estate|vehicles?|crypto|loans?|(?:credit )?cards?';
const summed = (what: string): string => `(?:(?:${TOTAL}) )?(?:${what})(?: (?:${TOTAL}))?`;

const PERIODIC = 'monthly|yearly|annual';
const YEAR = 'year|jahr';
const LABELS = `${YEAR}|quarter|age|#|no|id`;

const ROLES = {
  net: whole(`${summed(NET)}|(?:grand )?totals?|sum|summe|gesamt|totaal|totale|合計`),
  assets: whole(summed(ASSETS)),
  debts: whole(summed(DEBTS)),
  // "Total cash" is a subtotal, but "Total Stock Market" is a fund, and "Savings 4.5%" an account.
  derived: whole(
    `sub ?totals?.*|(?:${TOTAL}) (?:${GROUPS})|.+ (?:${TOTAL})|.*%.*change.*|\\D*%|%.*|` +
      `(?:(?:${PERIODIC}|net worth|net|total) )?(?:change|difference|diff|delta|growth|gain)|` +
      '(?:gain|profit) ?/ ?loss|yoy|month over month|year over year|' +
      `veranderung|differenz|average|index|${LABELS}`,
  ),
  date: whole('dates?|day|month|as of|datum|monat|fecha|data|日付'),
  note: whole('notes?|comments?|memo|remarks?|notiz(?:en)?|kommentar|bemerkung|メモ'),
  currency: whole('currency(?: code)?|ccy|wahrung|devise|moneda|通貨'),
  name: whole('account(?: ?name)?s?|name|item|konto(?:name)?|compte|cuenta|conto|口座'),
  amount: whole(
    '(?:(?:account|closing|ending|current|market) )?(?:balance|amount|value)|saldo|betrag|wert|kontostand|solde|montant|残高',
  ),
  kind: whole('(?:account )?(?:type|kind|category|class|side|group)|typ|art|kategorie'),
};

/** What a heading stands for, when it is not an account. */
export type Role = keyof typeof ROLES;
export const roleOf = (heading: string): Role | undefined => firstMatch(ROLES, heading);

export const isTotal = (role: Role | undefined): boolean =>
  role === 'net' || role === 'assets' || role === 'debts';

const matcher =
  (pattern: RegExp): ((heading: string) => boolean) =>
  (heading) =>
    pattern.test(plain(heading));

/** "Total debt" claims to be a sum. "Debt" might be one account. */
export const saysTotal = matcher(new RegExp(`(?:^| )(?:${TOTAL})(?: |$)`));
/** "Interest on savings" and "Savings goal" name a kind, and are no balance. */
export const namesFlow = matcher(
  word(
    `${PERIODIC}|interest|paid|equity|income|spending|loss(?:es)?|` +
      '(?:contribution|change|movement|gain|return|dividend|fee|expense|rate|price|target|goal|payment|limit)s?',
  ),
);
export const namesBalance = matcher(
  word('accounts?|balance|value|konto(?:name|stand)?|saldo|solde|wert|compte|cuenta|conto', '口座|残高'),
);
export const namesPayee = matcher(word('description|payee|merchant|memo'));
export const namesMovement = matcher(whole('amount|betrag|montant|debit|credit|(?:money|paid) (?:in|out)'));
export const namesYear = matcher(whole(YEAR));
/** Numbers that only label a line. */
export const namesLabel = matcher(whole(LABELS));

/** Not a role, because in a table "Bank" is an account. */
export const namesInstitution = matcher(whole('institution|bank|provider|broker|institut|banque|banco'));

/** In order of precedence: a "car loan" is a loan. */
const KIND_WORDS: Record<Kind, RegExp> = {
  mortgage: word('mortgages?|home loan|heloc|hypothe(?:ek|k|que)|hipoteca|baufinanzierung', '住宅ローン'),
  credit_card: word(
    '(?:credit|rewards?|store) ?cards?|(?:visa|amex|mastercard|cc)(?! debit)|kreditkarten?|^cards?$',
    'カード',
  ),
  loan: word('loans?|line of credit|(?:auto|raten|studien)?kredite?|darlehen|pret|prestamo', 'ローン'),
  other_debt: word(`${DEBTS}|overdraft|owed?`),
  crypto: word('[ck]rypto(?:currency|currencies)?|bitcoin|ethereum|coinbase|btc|eth'),
  investment: word(
    'invest(?:ments?|ing)|pensions?|broker(?:age)?|retirement|40[13] ?[kb]|ira|roth|isa|sipp|etfs?|super|hsa|529|' +
      'stocks?|shares|(?:index|mutual|bond) funds?|bonds?|(?:aktien|wertpapier)?depot|aktien|fonds|rente',
    '証券|投資',
  ),
  cash: word(
    'cash|checking|chequing|current|savings?|bank|wallet|emergency|deposits?|debit|' +
      '(?:giro|spar|bank)?konto|(?:tages|fest|bar)geld(?:konto)?|sparbuch|livret',
    '預金|現金',
  ),
  real_estate: word(
    'house|home|flat|apartment|condo|property|land|real estate|haus|maison|wohnung|immobili(?:en?|er)',
    '不動産',
  ),
  vehicle: word('cars?|vehicles?|auto|truck|van|motorbike|motorcycle|boat|voiture|fahrzeuge?', '車'),
  other_asset: word(ASSETS),
};

export const kindIn = (text: string): Kind | undefined => firstMatch(KIND_WORDS, text);

/**
 * The kind, if the name plainly is one: "Joint savings 2" and "Savings account" are, but "Savings goal" and
 * "Loan to Bob" only mention one, and "Amex savings" one of each side.
 */
export function plainKindIn(name: string): Kind | undefined {
  const kind = kindIn(name);
  const isAsset = sideOf(kind ?? 'cash') === 'asset';
  const words = plain(name.slice(0, PATTERN_LENGTH).replace(/\([^()]*\)$/, '')).split(' ');
  const isFiller = (word: string): boolean =>
    /^\d+$/.test(word) ||
    (isAsset && /^funds?$/.test(word)) ||
    ['name', 'amount'].includes(roleOf(word) ?? '');
  for (; words.length > 0; words.pop()) {
    const [head, last] = [words.slice(0, -1).join(' '), words.at(-1) ?? ''];
    const lastKind = kindIn(last);
    if (lastKind) return (sideOf(lastKind) === 'asset') === isAsset ? kind : undefined;
    if (kindIn(words.join(' ')) && !kindIn(head)) return kind;
    if (!isFiller(last)) return undefined;
  }
  return undefined;
}

const isGroupWord = matcher(whole(GROUPS));

/** Tells a section's heading from an account that happens to have no balances. */
export const namesGroup = (name: string): boolean =>
  kindIn(name) !== undefined && (isGroupWord(name) || /s$/i.test(name) || name === name.toUpperCase());

/** Our own export heads a column `Savings [cash]`, so that no name is mistaken for a total or a note. */
export const taggedName = (name: string, kind: Kind): string => `${name} [${kind}]`;

export function untagged(heading: string): { name: string; kind?: Kind } {
  const [, name, tag] = heading.endsWith(']') ? (/^(.+) \[(\w+)\]$/.exec(heading) ?? []) : [];
  const kind = KINDS.find((each) => each === tag?.toLowerCase());
  return name && kind ? { name, kind } : { name: heading };
}
