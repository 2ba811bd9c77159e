import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReplaceDescription } from '../../hooks/useReplaceDescription';
import { useTranslate } from '../../hooks/useTranslate';
import { translateDiagnostic } from '../../i18n/translateCodes';
import type { ApiError } from '../../services/api/ApiError';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { createStyles, RADII } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const MAX_QUOTE_LENGTH = 80;
const MAX_REASON_COUNT = 3;

type RephraseDetails = NonNullable<ApiError['details']>;

function shortenQuote(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_QUOTE_LENGTH) return text;
  return `${characters.slice(0, MAX_QUOTE_LENGTH).join('').trimEnd()}…`;
}

function listReasons(details: RephraseDetails, translate: TFunction): string[] {
  const { question, ambiguousText, unrecognizedText, diagnostics = [] } = details;
  const reasons = [
    question,
    ambiguousText && translate('convert.rephrase.ambiguous', { text: ambiguousText }),
    unrecognizedText &&
      translate('convert.rephrase.unrecognized', { text: shortenQuote(unrecognizedText) }),
    ...diagnostics.map((diagnostic) => translateDiagnostic(diagnostic, translate)),
  ].filter((reason): reason is string => Boolean(reason));

  if (reasons.length === 0) return [translate('errors.rephrase')];
  return [...new Set(reasons)].slice(0, MAX_REASON_COUNT);
}

export function RephraseNotice({ details }: { details: RephraseDetails }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const replaceDescription = useReplaceDescription();
  const { suggestion, diagnostics } = details;

  return (
    <Notice
      icon="help-circle-outline"
      tone="premium"
      title={translate(`convert.rephrase.${diagnostics?.length ? 'formulaTitle' : 'title'}`)}
      message={listReasons(details, translate).join('\n')}
    >
      {suggestion && (
        <Touchable onPress={() => replaceDescription(suggestion)} style={styles.suggestion}>
          <View style={styles.suggestionTexts}>
            <Text variant="caption" weight="semibold" color="accent">
              {translate('convert.rephrase.suggestion')}
            </Text>
            <Text variant="secondary">{suggestion}</Text>
          </View>
          <Icon name="arrow-up-circle-outline" color="accent" />
        </Touchable>
      )}
    </Notice>
  );
}

const useStyles = createStyles((colors) => ({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.small,
    backgroundColor: colors.surface,
  },
  suggestionTexts: { flex: 1, gap: 2 },
}));
