import type { ReactElement } from 'react';
import { useConvert } from '../../hooks/useConvert';
import { useTranslate } from '../../hooks/useTranslate';
import { selectIsConverting } from '../../redux/convertSlice';
import { useAppSelector } from '../../redux/hooks';
import { Button } from '../ui/Button';

export function ConvertButton(): ReactElement {
  const translate = useTranslate();
  const convert = useConvert();
  const isConverting = useAppSelector(selectIsConverting);

  return (
    <Button
      icon="sparkles"
      label={translate(isConverting ? 'convert.running' : 'convert.submit')}
      isLoading={isConverting}
      onPress={convert}
    />
  );
}
