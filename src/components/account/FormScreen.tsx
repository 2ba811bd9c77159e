import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Text } from '../ui/Text';

/** Room below the caret for the field's message and the submit button. */
const KEYBOARD_OFFSET = 150;

interface FormScreenProps {
  title: string;
  subtitle: string;
  /** Above the title. */
  illustration: ReactNode;
  dismissKind?: 'back' | 'close';
  children: ReactNode;
}

export function FormScreen({
  title,
  subtitle,
  illustration,
  dismissKind,
  children,
}: FormScreenProps): ReactElement {
  const isCompact = useIsCompactHeight();

  return (
    <ScrollScreen
      header={<ScreenHeader dismissKind={dismissKind} />}
      keyboardOffset={KEYBOARD_OFFSET}
    >
      {!isCompact && illustration}
      <View style={styles.titles}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
          {title}
        </Text>
        <Text variant={isCompact ? 'secondary' : 'body'} color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 6, marginBottom: 4 },
});
