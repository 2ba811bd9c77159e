import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useTranslate } from '../../hooks/useTranslate';
import { Text } from '../ui/Text';
import { CODE_COLORS, COLOR_SCHEMES, createStyles, RADII } from '../ui/theme';

export function PaywallHero(): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const isCompact = useIsCompactHeight();

  return (
    <View style={[styles.hero, isCompact && styles.compactHero]}>
      <Text
        aria-label="Formulark Premium"
        variant="code"
        maxFontSizeMultiplier={1.2}
        style={[styles.punctuation, !isCompact && styles.formula]}
      >
        =<NativeText style={styles.function}>IF</NativeText>(
        <NativeText style={styles.reference}>Premium</NativeText>,{' '}
        <NativeText style={styles.string}>{`"${translate('paywall.heroValue')}"`}</NativeText>)
      </Text>
      <Text role="heading" variant={isCompact ? 'heading' : 'title'} color="codeText">
        {translate('paywall.title')}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  hero: { gap: 14, padding: 24, borderRadius: RADII.card, backgroundColor: colors.codeSurface },
  compactHero: { gap: 4, paddingHorizontal: 18, paddingVertical: 14 },
  formula: { fontSize: 15 },
  punctuation: { color: CODE_COLORS.punctuation },
  function: { color: CODE_COLORS.function },
  reference: { color: COLOR_SCHEMES.dark.blue },
  string: { color: CODE_COLORS.string },
}));
