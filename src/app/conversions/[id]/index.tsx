import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ResultScreen } from '../../../components/result/ResultScreen';

export default function ResultRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ResultScreen key={id} conversionId={id} />;
}
