import type { ReactElement } from 'react';
import { useCopyFormula } from '../../hooks/useCopyFormula';
import { useTranslate } from '../../hooks/useTranslate';
import { Button } from '../ui/Button';

export function CopyFormulaButton({ formula }: { formula: string }): ReactElement {
  const translate = useTranslate();
  const copyFormula = useCopyFormula();

  return (
    <Button
      icon="copy-outline"
      label={translate('common.copyFormula')}
      onPress={() => copyFormula(formula)}
    />
  );
}
