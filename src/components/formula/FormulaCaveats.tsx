import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/useTranslate';
import { translateDiagnostic } from '../../i18n/translateCodes';
import type { SharedFormula } from '../../services/api/schema';
import { Notice } from '../ui/Notice';
import { NoteRow } from './NoteRow';
import { TARGET_NAMES } from './programs';

function describeVersion({ target, minimumVersion }: SharedFormula, translate: TFunction): string {
  if (minimumVersion === '365') return translate('result.needsMicrosoft365');
  return translate('result.needsVersion', { version: `${TARGET_NAMES[target]} ${minimumVersion}` });
}

/** What anyone who pastes the formula has to know, its author and a link's reader alike. */
export function FormulaCaveats({ formula }: { formula: SharedFormula }): ReactElement {
  const translate = useTranslate();
  const warnings = formula.warnings.map((warning) => translateDiagnostic(warning, translate));

  return (
    <>
      {[...new Set(warnings)].map((warning) => (
        <Notice key={warning} icon="warning-outline" tone="premium" message={warning} />
      ))}
      {formula.minimumVersion && (
        <NoteRow icon="laptop-outline">{describeVersion(formula, translate)}</NoteRow>
      )}
      {formula.needsArrayEntry && (
        <NoteRow icon="return-down-back-outline">{translate('result.needsArrayEntry')}</NoteRow>
      )}
    </>
  );
}
