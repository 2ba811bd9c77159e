import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ExplanationScreen } from '../../../components/explanation/ExplanationScreen';

export default function ExplanationRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExplanationScreen key={id} conversionId={id} />;
}
