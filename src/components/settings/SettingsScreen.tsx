import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/useTranslate';
import { FormulaSettingsSection } from '../formulaSettings/FormulaSettingsSection';
import { ScreenTitle } from '../ui/ScreenTitle';
import { ScrollScreen } from '../ui/ScrollScreen';

export function SettingsScreen(): ReactElement {
  const translate = useTranslate();

  return (
    <ScrollScreen isTab>
      <ScreenTitle>{translate('common.tabs.settings')}</ScreenTitle>
      <FormulaSettingsSection />
    </ScrollScreen>
  );
}
