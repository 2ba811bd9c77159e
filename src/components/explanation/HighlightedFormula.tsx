import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { FORMULA_CARD_PADDING, useFormulaLayout } from '../../hooks/useFormulaLayout';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import type { FormulaToken, Step } from '../../services/api/schema';
import { FormulaLines } from '../formula/FormulaLines';
import { CONTENT_COLUMN, createStyles, RADII, SCREEN_MARGIN } from '../ui/theme';

const MAX_WINDOW_SHARE = 0.27;

interface HighlightedFormulaProps {
  tokens: FormulaToken[];
  highlightedRange?: Step['tokenRange'];
}

/** Stays above the steps. A long formula scrolls inside the card, to the highlighted part. */
export function HighlightedFormula({
  tokens,
  highlightedRange,
}: HighlightedFormulaProps): ReactElement {
  const styles = useStyles();
  const layout = useFormulaLayout(tokens);
  const isMotionReduced = useIsMotionReduced();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_SHARE;
  const scrollRef = useRef<ScrollView>(null);

  const lineIndex = layout.lines.findIndex((line) =>
    line.segments.some((segment) => segment.tokenIndex === highlightedRange?.start),
  );
  const scrollOffset = Math.max(lineIndex - 1, 0) * layout.lineHeight;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  return (
    <View style={styles.column}>
      <View style={styles.card}>
        <ScrollView
          ref={scrollRef}
          indicatorStyle="white"
          alwaysBounceVertical={false}
          style={{ maxHeight }}
          contentContainerStyle={styles.content}
        >
          <FormulaLines tokens={tokens} layout={layout} highlightedRange={highlightedRange} />
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  column: { ...CONTENT_COLUMN, paddingBottom: 8, paddingHorizontal: SCREEN_MARGIN },
  card: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.codeSurface },
  content: { padding: FORMULA_CARD_PADDING },
}));
