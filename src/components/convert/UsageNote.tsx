import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRemainingCount } from '../../hooks/useRemainingCount';
import { useTranslate } from '../../hooks/useTranslate';
import { selectCachedEntries } from '../../redux/cacheSlice';
import { useAppSelector } from '../../redux/hooks';
import { useGetCapabilitiesQuery } from '../../redux/profileEndpoints';
import { Text } from '../ui/Text';

const PROVIDER_NAMES: Record<string, string> = { openai: 'OpenAI', anthropic: 'Anthropic' };

function PrivacyNote(): ReactElement {
  const translate = useTranslate();
  const aiProvider = useGetCapabilitiesQuery().data?.aiProvider;

  function getText(): string {
    if (aiProvider === 'none') return translate('convert.privacy.server');
    const provider = PROVIDER_NAMES[aiProvider ?? ''];
    if (provider) return translate('convert.privacy.provider', { provider });
    return translate('convert.privacy.unnamedProvider');
  }

  return (
    <Text variant="caption" color="textSecondary" isCentered>
      {getText()}
    </Text>
  );
}

/** The counter of a free user and, until the first conversion, where the description goes. */
export function UsageNote(): ReactElement | null {
  const translate = useTranslate();
  const remainingCount = useRemainingCount();
  const hasConversions = useAppSelector((state) => Boolean(selectCachedEntries(state)?.length));
  if (remainingCount === null && hasConversions) return null;

  return (
    <View style={styles.note}>
      {remainingCount !== null && (
        <Text variant="secondary" color="textSecondary" isCentered>
          {translate('convert.remaining', { count: remainingCount })}
        </Text>
      )}
      {!hasConversions && <PrivacyNote />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: 4, paddingHorizontal: 16 },
});
