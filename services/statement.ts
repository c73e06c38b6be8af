import escapeHtml from 'escape-html';

import { groupByKind, sideOf, type Side } from '@/domain/kind';
import { sum, type Money } from '@/domain/money';
import type { FullSnapshot } from '@/domain/snapshot';
import type { Format } from '@/utils/format';
import { i18n } from '@/utils/i18n';

const STYLE = `
  @page { margin: 18mm }
  body { margin: 0; color: #000; font: 11pt/1.35 system-ui, sans-serif; overflow-wrap: anywhere }
  h1 { margin: 0; font-size: 20pt }
  p { margin: 6pt 0; white-space: pre-wrap }
  table { width: 100%; margin-top: 14pt; border-collapse: collapse }
  tr, .totals { break-inside: avoid }
  th, td { padding: 3pt 0; text-align: left; vertical-align: top }
  th + th, td + td { padding-left: 12pt; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums }
  td:first-child { padding-left: 12pt }
  thead th, .totals tr:last-child th { font-size: 13pt }
  thead th { border-bottom: 1.5pt solid }
  .kind { break-after: avoid }
  .kind th { padding-top: 8pt; border-bottom: 0.5pt solid #999 }
  .totals tr:last-child th { border-top: 1.5pt solid }
  small { display: block; color: #555 }`;

/** A page that stands alone: it loads nothing, and runs nothing. */
export function statementHtml(snapshot: FullSnapshot, format: Format): string {
  const { t } = i18n;
  const { currency } = format;
  const date = format.day(snapshot.date);
  const title = escapeHtml(t('statement.title', { date }));
  const text = (words: string): string => `<bdi>${escapeHtml(words)}</bdi>`;
  const total = (label: string, amount: Money): string =>
    `<th>${text(label)}</th><th>${text(format.amount(amount))}</th>`;

  function table(side: Side): string {
    const rows = groupByKind(snapshot.lines.filter(({ kind }) => sideOf(kind) === side)).flatMap(
      ({ kind, items }) => [
        `<tr class="kind">${total(t(`kinds.${kind}`), sum(items.map(({ balance }) => balance)))}</tr>`,
        ...items.map(({ accountName, balance, factor }) => {
          const name = text(accountName) + (factor ? `<small>${text(format.factor(factor))}</small>` : '');
          return `<tr><td>${name}</td><td>${text(format.amount(balance))}</td></tr>`;
        }),
      ],
    );
    const heading = `<tr><th>${text(t(side === 'asset' ? 'assets' : 'liabilities'))}</th><th>${text(currency)}</th></tr>`;
    return rows.length > 0 ? `<table><thead>${heading}</thead><tbody>${rows.join('\n')}</tbody></table>` : '';
  }

  const remarks = [
    t('statement.about', { currency }),
    snapshot.currency === currency ? '' : t('statement.savedUnder', { code: snapshot.currency }),
    snapshot.note && t('statement.note', { note: snapshot.note }),
  ];
  return `<!doctype html>
<html lang="${i18n.language}">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}</title>
<style>${STYLE}</style>
<h1>${title}</h1>
${remarks
  .filter(Boolean)
  .map((remark) => `<p>${text(remark)}</p>`)
  .join('\n')}
${table('asset')}
${table('liability')}
<table class="totals">
<tr>${total(t('statement.totalAssets'), snapshot.totalAssets)}</tr>
<tr>${total(t('statement.totalLiabilities'), snapshot.totalLiabilities)}</tr>
<tr>${total(`${t('netWorth')} (${currency})`, snapshot.netWorth)}</tr>
</table>
</html>`;
}
