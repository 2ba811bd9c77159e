import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from './Button';
import { CellGridIllustration } from './CellGridIllustration';
import { Text } from './Text';
import type { Tone } from './theme';

interface EmptyStateProps {
  /** The content of the illustration's selected cell. */
  cellText: string;
  tone?: Tone;
  title: string;
  message?: string;
  action: { label: string; onPress: () => void };
}

export function EmptyState({
  cellText,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <CellGridIllustration text={cellText} tone={tone} />
      <View style={styles.texts}>
        <Text role="heading" variant="subheading" isCentered>
          {title}
        </Text>
        {message && (
          <Text variant="secondary" color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      <Button label={action.label} onPress={action.onPress} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: 24,
  },
  texts: { maxWidth: 320, gap: 6 },
  button: { minHeight: 48, paddingHorizontal: 28 },
});
