import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useConversion } from '../../hooks/useConversion';
import { useTranslate } from '../../hooks/useTranslate';
import { useExplainConversionQuery } from '../../redux/conversionEndpoints';
import { useAppSelector } from '../../redux/hooks';
import { selectNotation } from '../../redux/preferencesSlice';
import { getErrorCode } from '../../services/api/ApiError';
import type { Conversion } from '../../services/api/schema';
import { CopyFormulaButton } from '../formula/CopyFormulaButton';
import { getPaywallHref } from '../navigation/navigate';
import { ConversionPlaceholder } from '../result/ConversionPlaceholder';
import { Card } from '../ui/Card';
import { ErrorState } from '../ui/ErrorState';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollScreen } from '../ui/ScrollScreen';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { abbreviatePart } from './abbreviatePart';
import { HighlightedFormula } from './HighlightedFormula';
import { StepCard } from './StepCard';

const SKELETON_PART_WIDTHS = ['58%', '42%', '66%'] as const;

function StepsSkeleton(): ReactElement {
  return (
    <Skeleton>
      {SKELETON_PART_WIDTHS.map((width) => (
        <Card key={width} style={{ flexDirection: 'row', gap: 12, padding: 14 }}>
          <SkeletonBlock width={26} height={26} />
          <View style={{ flex: 1, gap: 12, paddingVertical: 6 }}>
            <SkeletonBlock width={width} />
            <SkeletonBlock height={12} />
            <SkeletonBlock width="70%" height={12} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

function Explanation({ conversion }: { conversion: Conversion }): ReactElement {
  const { id, formula, tokens } = conversion;
  const translate = useTranslate();
  const notation = useAppSelector(selectNotation);
  const [selectedIndex, setSelectedIndex] = useState(0);

  const query = useExplainConversionQuery({ id, notation });
  const steps = query.currentData?.steps;
  // The first render still has the failure of an earlier visit, such as the 403 before a purchase.
  const [earlierRequestId] = useState(query.isError ? query.requestId : undefined);
  const hasFailed = !steps && query.isError && query.requestId !== earlierRequestId;

  if (hasFailed && getErrorCode(query.error) === 'premium_required') {
    return <Redirect href={getPaywallHref(id)} />;
  }

  return (
    <ScrollScreen
      header={
        <>
          <ScreenHeader title={translate('explanation.title')} />
          <HighlightedFormula
            tokens={tokens}
            highlightedRange={steps?.[selectedIndex]?.tokenRange}
          />
        </>
      }
      footer={!hasFailed && <CopyFormulaButton formula={formula} />}
    >
      {hasFailed && (
        <ErrorState
          title={translate('explanation.loadFailed')}
          error={query.error}
          onRetry={query.refetch}
        />
      )}
      {!steps && !hasFailed && <StepsSkeleton />}
      {steps && (
        <View role="radiogroup" style={{ gap: 12 }}>
          {steps.map((step, index) => (
            <StepCard
              key={step.order}
              step={step}
              partText={abbreviatePart(step, steps, tokens)}
              isSelected={index === selectedIndex}
              onSelect={() => setSelectedIndex(index)}
            />
          ))}
        </View>
      )}
    </ScrollScreen>
  );
}

export function ExplanationScreen({ conversionId }: { conversionId: string }): ReactElement {
  const translate = useTranslate();
  const state = useConversion(conversionId);
  if (state.status === 'loaded') return <Explanation conversion={state.conversion} />;

  return (
    <ScrollScreen header={<ScreenHeader title={translate('explanation.title')} />}>
      <ConversionPlaceholder state={state} />
    </ScrollScreen>
  );
}
