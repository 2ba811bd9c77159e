import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenLegalPage } from '../../hooks/useOpenLegalPage';
import { useTranslate } from '../../hooks/useTranslate';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PAGES = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactElement {
  const translate = useTranslate();
  const openLegalPage = useOpenLegalPage();

  return (
    <View style={styles.row}>
      {PAGES.map((page) => (
        <Touchable key={page} role="link" onPress={() => openLegalPage(page)} style={styles.link}>
          <Text variant="caption" color="textSecondary" style={styles.label}>
            {translate(`settings.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
  link: { alignItems: 'center', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
