import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { RADII, useColors, type Tone } from './theme';

interface NoticeProps {
  icon: IconName;
  title?: string;
  message?: string;
  /** Neutral if omitted. */
  tone?: Tone;
  children?: ReactNode;
}

/** An inline status or error. Screen readers announce it when it appears or changes. */
export function Notice({ icon, title, message, tone, children }: NoticeProps): ReactElement {
  const colors = useColors();
  const backgroundColor = tone ? colors[`${tone}Soft`] : colors.surfaceMuted;
  useAnnouncement([title, message].filter(Boolean).join('\n'));

  return (
    <View role="alert" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} color={tone ?? 'text'} />
      <View style={styles.content}>
        <View style={styles.texts}>
          {title && (
            <Text variant="secondary" weight="semibold" color={tone ?? 'text'} style={styles.text}>
              {title}
            </Text>
          )}
          {message && (
            <Text variant="secondary" color={tone ? 'text' : 'textSecondary'} style={styles.text}>
              {message}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.input,
  },
  content: { flex: 1, gap: 8 },
  texts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 2 },
  text: { flexShrink: 1 },
});
