import { getNumberValue } from '../../syntax/literals.ts';
import { joinChain } from '../engine/operands.ts';
import { compileCallRewrites } from '../engine/rewrite.ts';
import { isArray } from '../engine/sizes.ts';
import { buildTree } from '../engine/template.ts';

// Sheets and Numbers agree on these functions, and differ from Excel: their CONCATENATE joins all
// cells of a range, where Excel's gives one result per cell, and their CHAR covers all of Unicode.

const LAST_EXCEL_CHARACTER_CODE = 255;

export const COMMON_TEXT_REWRITE_FROM_CANONICAL = compileCallRewrites({
  CONCATENATE: (_, { call }) => (call.args.some(isArray) ? joinChain(call.args, '&') : null),
  UNICHAR: ([code]) => buildTree`CHAR(${code})`,
  UNICODE: ([text]) => buildTree`CODE(${text})`,
});

export const COMMON_TEXT_REWRITE_TO_CANONICAL = compileCallRewrites({
  CONCATENATE: (_, { call }) => (call.args.some(isArray) ? buildTree`CONCAT(${call.args})` : null),

  CHAR([code]) {
    const isInExcelRange = (getNumberValue(code) ?? Infinity) <= LAST_EXCEL_CHARACTER_CODE;
    return isInExcelRange ? null : buildTree`UNICHAR(${code})`;
  },
});
