import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FORMULA_CARD_PADDING, useFormulaLayout } from '../../hooks/useFormulaLayout';
import { useTranslate } from '../../hooks/useTranslate';
import type { FormulaToken } from '../../services/api/schema';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { createStyles, RADII } from '../ui/theme';
import { FormulaLines } from './FormulaLines';

const MAX_UNCOLLAPSED_LINE_COUNT = 14;
const COLLAPSED_LINE_COUNT = 10;

interface FormulaCardProps {
  tokens: FormulaToken[];
  /** What was verified. */
  caption?: string;
}

export function FormulaCard({ tokens, caption }: FormulaCardProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const layout = useFormulaLayout(tokens);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && layout.lines.length > MAX_UNCOLLAPSED_LINE_COUNT;

  return (
    <View style={styles.card}>
      <FormulaLines
        tokens={tokens}
        layout={layout}
        maxLineCount={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      />
      {isCollapsed && (
        <TextButton
          label={translate('result.showWholeFormula')}
          variant="secondary"
          color="codeText"
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
      {caption && (
        <View style={styles.caption}>
          <Icon name="checkmark-circle" size={16} color="codeFunction" />
          <Text variant="caption" weight="semibold" color="codeFunction" style={styles.captionText}>
            {caption}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: 12,
    padding: FORMULA_CARD_PADDING,
    borderRadius: RADII.card,
    backgroundColor: colors.codeSurface,
  },
  expandButton: { borderRadius: RADII.small, backgroundColor: colors.codeHighlight },
  caption: { flexDirection: 'row', gap: 6 },
  captionText: { flex: 1 },
}));
