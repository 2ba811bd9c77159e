import { memo, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { useCopyFormula } from '../../hooks/useCopyFormula';
import { useFormatter } from '../../hooks/useFormatter';
import { useTranslate } from '../../hooks/useTranslate';
import type { Conversion } from '../../services/api/schema';
import { joinDisplayText } from '../formula/displayText';
import { TargetBadge } from '../formula/TargetBadge';
import { openResult } from '../navigation/navigate';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { createStyles, MIN_TOUCH_SIZE, RADII } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { formatCreationTime } from './formatCreationTime';
import { SwipeToDelete } from './SwipeToDelete';

/** More than one line can show, on a tablet too. */
const PREVIEW_TOKEN_COUNT = 80;

interface HistoryRowProps {
  conversion: Conversion;
  isFirst: boolean;
  isLast: boolean;
  /** Omitted while the history is read-only. */
  onDelete?: (conversionId: string) => void;
}

export const HistoryRow = memo(function HistoryRow({
  conversion,
  isFirst,
  isLast,
  onDelete,
}: HistoryRowProps) {
  const styles = useStyles();
  const translate = useTranslate();
  const formatter = useFormatter();
  const copyFormula = useCopyFormula();
  const { id, description, formula, tokens, target, createdAt } = conversion;

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'delete') onDelete?.(id);
  }

  function renderContent(isSwiped: boolean): ReactElement {
    return (
      <>
        <Touchable
          accessibilityActions={
            onDelete && [{ name: 'delete', label: translate('history.delete') }]
          }
          onAccessibilityAction={runAccessibilityAction}
          disabled={isSwiped}
          onPress={() => openResult(id)}
          style={styles.row}
          pressedStyle={styles.pressedRow}
        >
          <Text weight="medium" numberOfLines={2} style={styles.description}>
            {description}
          </Text>
          <Text variant="code" color="textSecondary" numberOfLines={1}>
            {joinDisplayText(tokens.slice(0, PREVIEW_TOKEN_COUNT))}
          </Text>
          <View style={styles.details}>
            <TargetBadge target={target} />
            <Text variant="caption" color="textSecondary">
              {formatCreationTime(createdAt, formatter, translate)}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="copy-outline"
          label={translate('common.copyFormula')}
          isDisabled={isSwiped}
          onPress={() => copyFormula(formula)}
          style={styles.copyButton}
        />
      </>
    );
  }

  return (
    <View style={[styles.frame, isFirst && styles.firstFrame, isLast && styles.lastFrame]}>
      <SwipeToDelete onDelete={onDelete && (() => onDelete(id))}>{renderContent}</SwipeToDelete>
    </View>
  );
});

// Each row draws its part of one card, because a virtualized list has no view around its rows.
const useStyles = createStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstFrame: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastFrame: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  row: { gap: 4, paddingHorizontal: 16, paddingVertical: 14, backgroundColor: colors.surface },
  pressedRow: { backgroundColor: colors.surfaceMuted },
  description: { fontSize: 15, lineHeight: 21 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    marginTop: 4,
    marginRight: MIN_TOUCH_SIZE,
  },
  copyButton: { position: 'absolute', right: 4, bottom: 4 },
}));
