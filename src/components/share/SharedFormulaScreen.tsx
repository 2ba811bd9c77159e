import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate';
import { useGetSharedFormulaQuery } from '../../redux/conversionEndpoints';
import { useAppSelector } from '../../redux/hooks';
import { selectNotation } from '../../redux/preferencesSlice';
import { getErrorCode } from '../../services/api/ApiError';
import type { SharedFormula } from '../../services/api/schema';
import { CopyFormulaButton } from '../formula/CopyFormulaButton';
import { Description } from '../formula/Description';
import { FormulaCard } from '../formula/FormulaCard';
import { FormulaCaveats } from '../formula/FormulaCaveats';
import { FormulaSkeleton } from '../formula/FormulaSkeleton';
import { TargetBadge } from '../formula/TargetBadge';
import { FormulaSettingsButton } from '../formulaSettings/FormulaSettingsButton';
import { goBack, goToConvert } from '../navigation/navigate';
import { BrandHeader } from '../ui/BrandHeader';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { IconButton } from '../ui/IconButton';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Text } from '../ui/Text';

function SharedFormulaDetails({ formula }: { formula: SharedFormula }): ReactElement {
  const translate = useTranslate();

  return (
    <>
      <View style={styles.request}>
        <View style={styles.origin}>
          <TargetBadge target={formula.target} />
          <Text variant="label" weight="regular" color="textSecondary">
            {translate('share.label')}
          </Text>
        </View>
        <Description text={formula.description} isProminent />
      </View>
      <View>
        <FormulaCard tokens={formula.tokens} />
        <View style={styles.settings}>
          <FormulaSettingsButton target={formula.target} hasVersionChoice={false} />
        </View>
      </View>
      <FormulaCaveats formula={formula} />
      <View style={styles.actions}>
        <CopyFormulaButton formula={formula.formula} />
        <Button variant="secondary" label={translate('share.makeYourOwn')} onPress={goToConvert} />
      </View>
    </>
  );
}

/** Read-only, and creates no session. */
export function SharedFormulaScreen({ slug }: { slug: string }): ReactElement {
  const translate = useTranslate();
  const notation = useAppSelector(selectNotation);
  const query = useGetSharedFormulaQuery({ slug, notation }, { refetchOnMountOrArgChange: true });
  // `data` keeps the formula, and its open settings sheet, on screen while the notation changes.
  const formula = query.isError ? undefined : query.data;

  function renderContent(): ReactElement {
    if (formula) return <SharedFormulaDetails formula={formula} />;
    if (!query.isError) return <FormulaSkeleton />;

    // The server answers "invalid" for a slug that was cut short.
    if (['not_found', 'invalid'].includes(getErrorCode(query.error))) {
      return (
        <EmptyState
          cellText="#REF!"
          tone="orange"
          title={translate('share.unavailable.title')}
          message={translate('share.unavailable.message')}
          action={{ label: translate('share.makeYourOwn'), onPress: goToConvert }}
        />
      );
    }
    return (
      <ErrorState
        title={translate('result.loadFailed')}
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }

  return (
    <ScrollScreen>
      <BrandHeader
        action={
          <IconButton
            icon="close"
            size={26}
            color="text"
            label={translate('common.close')}
            onPress={goBack}
            style={styles.closeButton}
          />
        }
      />
      {renderContent()}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginRight: -12 },
  request: { gap: 10, marginTop: 8 },
  origin: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  actions: { gap: 12 },
  settings: { flexDirection: 'row', marginBottom: -12 },
});
