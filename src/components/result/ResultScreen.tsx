import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConversion } from '../../hooks/useConversion';
import { useReplaceDescription } from '../../hooks/useReplaceDescription';
import { useTranslate } from '../../hooks/useTranslate';
import { ExampleCard } from '../example/ExampleCard';
import { CopyFormulaButton } from '../formula/CopyFormulaButton';
import { Description } from '../formula/Description';
import { FormulaCard } from '../formula/FormulaCard';
import { PreviousNotationNotice } from '../formula/PreviousNotationNotice';
import { TARGET_NAMES } from '../formula/programs';
import { TargetBadge } from '../formula/TargetBadge';
import { goToConvert } from '../navigation/navigate';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollScreen } from '../ui/ScrollScreen';
import { TextButton } from '../ui/TextButton';
import { ConversionPlaceholder } from './ConversionPlaceholder';
import { ResultActions } from './ResultActions';
import { ResultNotes } from './ResultNotes';

function ResultHeader(): ReactElement {
  const translate = useTranslate();
  const replaceDescription = useReplaceDescription();

  function startNewConversion(): void {
    replaceDescription('');
    goToConvert();
  }

  return (
    <ScreenHeader
      title={translate('result.title')}
      action={
        <TextButton
          label={translate('result.new')}
          maxFontSizeMultiplier={1.2}
          onPress={startNewConversion}
        />
      }
    />
  );
}

export function ResultScreen({ conversionId }: { conversionId: string }): ReactElement {
  const translate = useTranslate();
  const state = useConversion(conversionId);

  if (state.status !== 'loaded') {
    return (
      <ScrollScreen header={<ResultHeader />}>
        <ConversionPlaceholder state={state} />
      </ScrollScreen>
    );
  }

  const { conversion, hasPreviousNotation } = state;
  const { description, target, formula, tokens, example, placement } = conversion;
  const checks = [translate('result.checked', { program: TARGET_NAMES[target] })];
  if (example) checks.push(translate('result.ranOnExample'));

  return (
    <ScrollScreen
      header={<ResultHeader />}
      footer={
        <>
          <ResultActions conversion={conversion} />
          <CopyFormulaButton formula={formula} />
        </>
      }
    >
      <View style={styles.request}>
        <View style={styles.badges}>
          <TargetBadge target={target} />
        </View>
        <Description text={description} />
      </View>
      <FormulaCard tokens={tokens} caption={checks.join(' · ')} />
      {hasPreviousNotation && <PreviousNotationNotice />}
      <ResultNotes conversion={conversion} />
      {example && <ExampleCard example={example} placement={placement} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  request: { gap: 8 },
  badges: { flexDirection: 'row' },
});
