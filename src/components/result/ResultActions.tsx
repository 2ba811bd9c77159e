import type { ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useEditConversion } from '../../hooks/useEditConversion';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useShareConversion } from '../../hooks/useShareConversion';
import { useTranslate } from '../../hooks/useTranslate';
import type { Conversion } from '../../services/api/schema';
import { openExplanation, openPaywall } from '../navigation/navigate';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStyles, RADII, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

/** Below this window width, at the default font scale, three labels do not fit beside icons. */
const MIN_INLINE_WIDTH = 375;

interface ActionButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

function ActionButton({ icon, label, onPress, isLoading }: ActionButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width < MIN_INLINE_WIDTH * fontScale;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[styles.button, !isStacked && styles.inlineButton]}
      pressedStyle={styles.pressedButton}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors.text} /> : <Icon name={icon} />}
      <Text
        variant={isStacked ? 'caption' : 'secondary'}
        weight="semibold"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function ResultActions({ conversion }: { conversion: Conversion }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const isPremium = useIsPremium();
  const editConversion = useEditConversion(conversion);
  const { shareConversion, isCreatingLink } = useShareConversion(conversion.id);

  return (
    <View style={styles.row}>
      <ActionButton
        icon="bulb-outline"
        label={translate('result.explain')}
        onPress={() => (isPremium ? openExplanation(conversion.id) : openPaywall(conversion.id))}
      />
      <ActionButton
        icon="share-outline"
        label={translate('result.share')}
        isLoading={isCreatingLink}
        onPress={shareConversion}
      />
      <ActionButton
        icon="create-outline"
        label={translate('result.edit')}
        onPress={editConversion}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: 10 },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderWidth: 1,
    borderRadius: RADII.button,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inlineButton: { flexDirection: 'row', gap: 6 },
  pressedButton: { backgroundColor: colors.surfaceMuted },
  label: { flexShrink: 1 },
}));
