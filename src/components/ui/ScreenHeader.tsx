import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate';
import { goBack } from '../navigation/navigate';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { CONTENT_COLUMN, SCREEN_MARGIN } from './theme';

interface ScreenHeaderProps {
  title?: string;
  /** "close" for a screen that slides up. */
  dismissKind?: 'back' | 'close';
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  dismissKind = 'back',
  action,
}: ScreenHeaderProps): ReactElement {
  const translate = useTranslate();

  return (
    <View style={styles.header}>
      <View style={[styles.start, !!title && styles.balancedStart]}>
        <IconButton
          icon={dismissKind === 'back' ? 'chevron-back' : 'close'}
          label={translate(`common.${dismissKind}`)}
          size={26}
          color="text"
          onPress={goBack}
          style={styles.dismissButton}
        />
      </View>
      {title && (
        <Text
          role="heading"
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.end}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: SCREEN_MARGIN,
  },
  start: { minWidth: 32, alignItems: 'flex-start' },
  // As wide as the end, which centres the title. Without a title, the action gets the room.
  balancedStart: { flex: 1 },
  end: { flex: 1, minWidth: 32, alignItems: 'flex-end' },
  title: { flexShrink: 1 },
  // Aligns the glyph, not its touch target, with the screen margin.
  dismissButton: { marginLeft: -14 },
});
