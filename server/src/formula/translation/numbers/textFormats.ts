import { createString } from '../../syntax/builders.ts';
import type { FormulaNode } from '../../syntax/nodes.ts';
import { convertAll, joinChain } from '../engine/operands.ts';
import type { CallRewrite } from '../engine/rewrite.ts';
import { isArray } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';

type FieldBuilder = (date: FormulaNode) => FormulaNode;

function padToTwoDigits(value: FormulaNode): FormulaNode {
  return buildTree`RIGHT("0"&${value},2)`;
}

/** "n" stands for the minute, which Excel writes as "m" beside an hour or a second. */
const DATE_FIELDS: Record<string, FieldBuilder> = {
  yyyy: (date) => buildTree`YEAR(${date})`,
  yy: (date) => buildTree`RIGHT(YEAR(${date}),2)`,
  mmmm: (date) => buildTree`MONTHNAME(MONTH(${date}))`,
  mmm: (date) => buildTree`LEFT(MONTHNAME(MONTH(${date})),3)`,
  mm: (date) => padToTwoDigits(buildTree`MONTH(${date})`),
  m: (date) => buildTree`MONTH(${date})`,
  dddd: (date) => buildTree`DAYNAME(${date})`,
  ddd: (date) => buildTree`LEFT(DAYNAME(${date}),3)`,
  dd: (date) => padToTwoDigits(buildTree`DAY(${date})`),
  d: (date) => buildTree`DAY(${date})`,
  hh: (date) => padToTwoDigits(buildTree`HOUR(${date})`),
  h: (date) => buildTree`HOUR(${date})`,
  nn: (date) => padToTwoDigits(buildTree`MINUTE(${date})`),
  n: (date) => buildTree`MINUTE(${date})`,
  ss: (date) => padToTwoDigits(buildTree`SECOND(${date})`),
};

const DATE_FORMAT_PATTERN = /^[ymdhs /.,:-]+$/;
const DATE_TOKEN_PATTERN = /([a-z])\1*|[^a-z]+/g;
const MINUTE_PATTERN = /(?<=h[^a-z]*)m{1,2}(?!m)|(?<!m)m{1,2}(?=[^a-z]*s)/g;
const NUMBER_FORMAT_PATTERN = /^(#,##)?0(?:\.(0+))?(%?)$/;

function formatDate(date: FormulaNode, format: string): FormulaNode | null {
  const unambiguousFormat = format.replace(MINUTE_PATTERN, (code) => 'n'.repeat(code.length));
  const tokens = unambiguousFormat.match(DATE_TOKEN_PATTERN) ?? [];
  const parts = convertAll(tokens, (token) =>
    /[a-z]/.test(token) ? (DATE_FIELDS[token]?.(date) ?? null) : createString(token),
  );
  if (!parts) return null;

  const isSingleNumber = /^(yyyy|m|d|h)$/.test(format);
  return joinChain(isSingleNumber ? [...parts, createString('')] : parts, '&');
}

function formatNumber(value: FormulaNode, format: string): FormulaNode | null {
  if (/^00+$/.test(format)) {
    const missingCount = buildTree`${format.length}-LEN(${value})`;

    // MAX would reduce an array to one value.
    const zeroCount = isArray(value)
      ? buildTree`IF(${missingCount}>0,${missingCount},0)`
      : buildTree`MAX(0,${missingCount})`;
    return buildTree`REPT("0",${zeroCount})&${value}`;
  }
  const match = NUMBER_FORMAT_PATTERN.exec(format);
  if (!match) return null;

  const [, grouping, decimals = '', percentSign] = match;
  const scaledValue = percentSign ? buildTree`${value}*100` : value;
  const digits = grouping
    ? buildTree`FIXED(${scaledValue},${decimals.length})`
    : buildTree`FIXED(${scaledValue},${decimals.length},TRUE)`;
  return percentSign ? buildTree`${digits}&"%"` : digits;
}

/** Numbers has no TEXT, so each field of a literal format becomes a call. */
export const rewriteTextFormat: CallRewrite = ([value, formatText]) => {
  if (formatText.type !== 'string') return null;
  const format = formatText.value.toLowerCase();
  return DATE_FORMAT_PATTERN.test(format) ? formatDate(value, format) : formatNumber(value, format);
};
