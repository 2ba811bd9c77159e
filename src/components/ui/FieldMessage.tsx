import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';

interface FieldMessageProps {
  hint?: string;
  /** Replaces `hint`, and is announced. */
  error?: string;
}

export function FieldMessage({ hint, error }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);
  if (!error && !hint) return null;

  return (
    <View role={error ? 'alert' : undefined} style={styles.row}>
      {error && <Icon name="alert-circle" size={18} color="danger" />}
      <Text variant="secondary" color={error ? 'danger' : 'textSecondary'} style={styles.text}>
        {error ?? hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
