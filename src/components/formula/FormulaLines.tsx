import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';
import type { FormulaLayout } from '../../hooks/useFormulaLayout';
import type { FormulaToken, Step } from '../../services/api/schema';
import { CODE_COLORS, COLOR_SCHEMES, FONTS, getReferenceTone } from '../ui/theme';
import type { FormulaLine } from './layoutFormula';

const KIND_COLORS: Record<FormulaToken['kind'], string> = {
  function: CODE_COLORS.function,
  reference: CODE_COLORS.text,
  name: CODE_COLORS.text,
  string: CODE_COLORS.string,
  number: CODE_COLORS.number,
  operator: CODE_COLORS.punctuation,
  separator: CODE_COLORS.punctuation,
  open: CODE_COLORS.punctuation,
  close: CODE_COLORS.punctuation,
};

function getTokenColor({ kind, colorIndex }: FormulaToken): string {
  if (colorIndex === undefined) return KIND_COLORS[kind];
  return COLOR_SCHEMES.dark[getReferenceTone(colorIndex)];
}

interface FormulaLinesProps {
  tokens: FormulaToken[];
  layout: FormulaLayout;
  maxLineCount?: number;
  highlightedRange?: Step['tokenRange'];
}

export function FormulaLines({
  tokens,
  layout,
  maxLineCount,
  highlightedRange = { start: 0, end: 0 },
}: FormulaLinesProps): ReactElement {
  const { lines, fontSize, lineHeight } = layout;

  function getSegmentStyle(tokenIndex: number): TextStyle {
    const token = tokens[tokenIndex];
    const isHighlighted = tokenIndex >= highlightedRange.start && tokenIndex < highlightedRange.end;

    return {
      color: token && getTokenColor(token),
      backgroundColor: isHighlighted ? CODE_COLORS.highlight : undefined,
    };
  }

  function renderLine({ indent, segments }: FormulaLine, lineIndex: number): ReactElement {
    return (
      <Text key={lineIndex}>
        {(lineIndex > 0 ? '\n' : '') + ' '.repeat(indent)}
        {segments.map(({ text, tokenIndex }, index) => (
          <Text key={index} style={getSegmentStyle(tokenIndex)}>
            {index === segments.length - 1 ? text.trimEnd() : text}
          </Text>
        ))}
      </Text>
    );
  }

  // `layout` already includes the system's font scale.
  return (
    <Text
      accessible
      aria-label={tokens.map((token) => token.text).join('')}
      allowFontScaling={false}
      style={{ fontFamily: FONTS.mono, fontSize, lineHeight }}
    >
      {lines.slice(0, maxLineCount).map(renderLine)}
    </Text>
  );
}
