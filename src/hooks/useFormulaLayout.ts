import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutFormula, type FormulaLine } from '../components/formula/layoutFormula';
import { CONTENT_COLUMN, SCREEN_MARGIN, TYPOGRAPHY } from '../components/ui/theme';
import type { FormulaToken } from '../services/api/schema';

export const FORMULA_CARD_PADDING = 18;

/** The advance of IBM Plex Mono is 0.6 em; the rest absorbs pixel rounding on Android. */
const CHARACTER_WIDTH_EM = 0.61;
const LINE_HEIGHT_EM = TYPOGRAPHY.formula.lineHeight / TYPOGRAPHY.formula.fontSize;
const MAX_FONT_SCALE = 2;

const FONT_SIZES = { large: TYPOGRAPHY.formula.fontSize, medium: 15, small: 14 };
/** A formula with more lines at the medium size gets the small one. */
const MAX_MEDIUM_LINE_COUNT = 5;

export interface FormulaLayout {
  lines: FormulaLine[];
  fontSize: number;
  lineHeight: number;
}

/** Fits a formula to a card that spans the content column. */
export function useFormulaLayout(tokens: FormulaToken[]): FormulaLayout {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const columnWidth = Math.min(windowWidth - insets.left - insets.right, CONTENT_COLUMN.maxWidth);
  const textWidth = columnWidth - 2 * (SCREEN_MARGIN + FORMULA_CARD_PADDING);

  return useMemo(() => {
    function createLayout(baseFontSize: number): FormulaLayout {
      const fontSize = Math.round(baseFontSize * Math.min(fontScale, MAX_FONT_SCALE));
      const columnCount = Math.floor(textWidth / (fontSize * CHARACTER_WIDTH_EM));

      return {
        lines: layoutFormula(tokens, columnCount),
        fontSize,
        lineHeight: Math.round(fontSize * LINE_HEIGHT_EM),
      };
    }

    const mediumLayout = createLayout(FONT_SIZES.medium);
    if (mediumLayout.lines.length > MAX_MEDIUM_LINE_COUNT) return createLayout(FONT_SIZES.small);

    // The large size is used unless it forces another break.
    const largeLayout = createLayout(FONT_SIZES.large);
    return largeLayout.lines.length > mediumLayout.lines.length ? mediumLayout : largeLayout;
  }, [tokens, textWidth, fontScale]);
}
