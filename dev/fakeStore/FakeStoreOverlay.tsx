import { useEffect, useState, type ReactElement } from 'react';
import { Modal, Platform, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Button } from '../../src/components/ui/Button';
import { IconTile } from '../../src/components/ui/IconTile';
import { Text } from '../../src/components/ui/Text';
import { CONTENT_COLUMN, createStyles, RADII, SCREEN_MARGIN } from '../../src/components/ui/theme';
import { setPromptListener, type StorePrompt } from './storePrompt';

function StoreSheet({ prompt }: { prompt: StorePrompt }): ReactElement {
  const styles = useStyles();

  const sheet = (
    <View style={styles.backdrop}>
      <View style={styles.sheet}>
        <View style={styles.header}>
          <IconTile name="storefront-outline" tone="blue" size={44} />
          <View style={styles.titles}>
            <Text variant="label" color="textSecondary">
              Test store · nothing is charged
            </Text>
            <Text role="heading" variant="subheading">
              {prompt.title}
            </Text>
          </View>
        </View>
        {prompt.choices.map(({ label, select }, index) => (
          <Button
            key={label}
            variant={index === 0 ? 'primary' : 'secondary'}
            label={label}
            onPress={select}
          />
        ))}
        <Button variant="plain" label="Cancel" onPress={prompt.dismiss} />
      </View>
    </View>
  );

  // iOS does not present a Modal while one of the app's sheets is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{sheet}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={prompt.dismiss}
    >
      {sheet}
    </Modal>
  );
}

/** Draws the test store's sheet above the whole app, as the system draws a real store's. */
export function FakeStoreOverlay(): ReactElement | null {
  const [prompt, setPrompt] = useState<StorePrompt | null>(null);
  useEffect(() => setPromptListener(setPrompt), []);

  return prompt && <StoreSheet prompt={prompt} />;
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    ...CONTENT_COLUMN,
    gap: 8,
    padding: SCREEN_MARGIN,
    paddingBottom: (initialWindowMetrics?.insets.bottom ?? 0) + 12,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 12 },
  titles: { flex: 1 },
}));
