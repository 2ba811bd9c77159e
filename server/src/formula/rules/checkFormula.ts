import { removeDuplicates, type Diagnostic } from '../diagnostic.ts';
import type { FormulaNode } from '../syntax/nodes.ts';
import { checkAmbiguousPowers } from './ambiguousPower.ts';
import { checkArgumentCounts } from './argumentCount.ts';
import { checkArgumentValues } from './argumentValue.ts';
import { checkArrayFormula } from './arrayFormula.ts';
import { checkArrayLiterals } from './arrayLiteral.ts';
import { checkBooleanArrays } from './booleanArray.ts';
import { checkChainedComparisons } from './chainedComparison.ts';
import { checkCommandExecution } from './commandExecution.ts';
import { checkConditionsPerRow } from './conditionPerRow.ts';
import { checkControlCharacters } from './controlCharacter.ts';
import { checkCriteria } from './criterionText.ts';
import { checkEscapeSequences } from './escapeSequence.ts';
import { checkExternalAccess } from './externalAccess.ts';
import { checkFilterArguments } from './filterArguments.ts';
import { checkForeignSyntax } from './foreignSyntax.ts';
import { checkImportRanges } from './importRange.ts';
import { checkIndexBounds } from './indexBounds.ts';
import { checkLambdaUses } from './lambdaUse.ts';
import { checkLiteralLimits } from './literalLimits.ts';
import { checkLookupModes } from './lookupMode.ts';
import { checkNestedArrays } from './nestedArray.ts';
import { checkNumbersDurations } from './numbersDuration.ts';
import { checkQueries } from './query/checkQueries.ts';
import { checkNumbersRangeArithmetic } from './numbersRangeArithmetic.ts';
import { checkRejectedRanges } from './rangeNotAccepted.ts';
import { checkRequiredRanges } from './rangeRequired.ts';
import { checkRangeSizes } from './rangeSize.ts';
import { checkReferenceBounds } from './referenceBounds.ts';
import { checkRegexPatterns } from './regexPattern.ts';
import { checkRegionalValues } from './regionalValue.ts';
import { checkResultsPerRow } from './resultPerRow.ts';
import { createRuleContext, type CheckOptions, type Rule } from './ruleContext.ts';
import { checkSingleQuotedText } from './singleQuotedText.ts';
import { checkSortDirections } from './sortDirection.ts';
import { checkSpill } from './spill.ts';
import { checkTextComparisons } from './textComparison.ts';
import { checkTextOperands } from './textOperand.ts';
import { checkUndefinedNames } from './undefinedName.ts';
import { checkUnquotedDates } from './unquotedDate.ts';
import { checkUnsupportedFunctions } from './unsupportedFunction.ts';
import { checkVariableNames } from './variableName.ts';
import { checkRequiredVectors } from './vectorRequired.ts';
import { checkWildcardModes } from './wildcardMode.ts';

/** In the order in which the user should read their findings. */
const RULES: Rule[] = [
  checkCommandExecution,
  checkExternalAccess,
  checkControlCharacters,
  checkUnsupportedFunctions,
  checkForeignSyntax,
  checkReferenceBounds,
  checkArgumentCounts,
  checkSingleQuotedText,
  checkVariableNames,
  checkLambdaUses,
  checkArrayLiterals,
  checkLiteralLimits,
  checkArgumentValues,
  checkSortDirections,
  checkRequiredRanges,
  checkRejectedRanges,
  checkRequiredVectors,
  checkRangeSizes,
  checkIndexBounds,
  checkLookupModes,
  checkWildcardModes,
  checkBooleanArrays,
  checkNestedArrays,
  checkConditionsPerRow,
  checkFilterArguments,
  checkResultsPerRow,
  checkArrayFormula,
  checkSpill,
  checkCriteria,
  checkChainedComparisons,
  checkTextComparisons,
  checkTextOperands,
  checkUnquotedDates,
  checkAmbiguousPowers,
  checkRegexPatterns,
  checkEscapeSequences,
  checkNumbersDurations,
  checkNumbersRangeArithmetic,
  checkImportRanges,
  checkQueries,
  checkRegionalValues,
  checkUndefinedNames,
];

/** Returns the errors and warnings of `tree` in `options.dialect`, without repetitions. */
export function checkFormula(tree: FormulaNode, options: CheckOptions): Diagnostic[] {
  const context = createRuleContext(tree, options);
  return removeDuplicates(RULES.flatMap((rule) => rule(context)));
}
