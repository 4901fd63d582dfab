import type { Version } from '@chalkweek/contract/api/versions';
import { formatDate } from '@chalkweek/contract/calendar';
import { factLine } from '@chalkweek/contract/phrases';
import { t } from '@chalkweek/contract/words';
import escape from 'escape-html';
import { colours } from '../../../theme/tokens';
import { documentName } from './documentName';
import { METRICS, TABLE, typeSizeFor } from './fit';
import type { PageCell, PageRow, WeekPage } from './pages';

export const MARGIN_POINTS = 28;

const STYLE = `
@page { size: landscape; margin: ${MARGIN_POINTS}pt }
* { box-sizing: border-box }
body { margin: 0; color: ${colours.text}; font: 10pt/${METRICS.lineHeight} Helvetica, Arial, sans-serif; -webkit-print-color-adjust: exact; print-color-adjust: exact }
section + section { break-before: page }
header { display: flex; align-items: baseline; justify-content: space-between; gap: 20pt; height: 32pt }
header > * { margin: 0; overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
h1 { font-size: 20pt }
table { width: 100%; height: ${TABLE.height}pt; table-layout: fixed; border-collapse: collapse }
col { width: ${METRICS.periodColumn}em }
th, td { padding: ${METRICS.padding}em; border: 0.5pt solid ${colours.outline}; overflow-wrap: anywhere }
thead tr, tr.break { height: 1em }
thead, .break { background: ${colours.sunken} }
td.break { text-align: center }
td.activity .caption { font-style: italic }
td.none { background: ${colours.border} }
.caption, .times { color: ${colours.muted}; font-weight: normal }
.lesson { margin: ${METRICS.gap / 2}em 0; padding-left: ${METRICS.indent - 0.25}em; border-left: 0.25em solid }
.lesson:only-of-type b { display: block }
.lesson + .lesson { margin-top: ${METRICS.gap}em }
`;

const lessonHtml = ({
  subject,
  details,
  colour,
}: PageCell['lessons'][number]) =>
  `<p class="lesson" style="border-color:${escape(colour)}"><b>${escape(subject)}</b> ${escape(details)}</p>`;

function cellHtml({ kind, caption, lessons }: PageCell) {
  const heading = caption
    ? `<div class="caption">${escape(caption)}</div>`
    : '';
  return `<td class="${kind ?? 'none'}">${heading}${lessons.map(lessonHtml).join('')}</td>`;
}

function rowHtml({ period, cells }: PageRow) {
  const isBreak = cells.every(({ kind = 'break' }) => kind === 'break');
  return `<tr class="${isBreak ? 'break' : ''}">
<th scope="row">${escape(period.label)}<div class="times">${escape(period.times)}</div></th>
${cells.map(cellHtml).join('')}
</tr>`;
}

const pageHtml = (page: WeekPage, source: string) => `<section>
<header><h1>${escape(page.title)}</h1><p>${escape(source)}</p></header>
<table style="font-size:${typeSizeFor(page)}pt">
<colgroup><col></colgroup>
<thead><tr><td></td>${page.days.map(day => `<th scope="col">${escape(day)}</th>`).join('')}</tr></thead>
<tbody>${page.rows.map(rowHtml).join('')}</tbody>
</table>
</section>`;

/** A document that prints each week on a page of its own. */
export function htmlOf(version: Version, pages: WeekPage[]) {
  const { status, startDate } = version;
  const source = factLine(
    documentName(version),
    status !== 'published' && t(`versions.statuses.${status}`),
    startDate && t('versions.from', { date: formatDate(startDate) }),
  );
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${escape(documentName(version))}</title><style>${STYLE}</style></head>
<body>${pages.map(page => pageHtml(page, source)).join('')}</body>
</html>`;
}
