import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/useTranslate';
import { selectMe } from '../../redux/cacheSlice';
import { useAppSelector } from '../../redux/hooks';
import { FormulaSettingsSection } from '../formulaSettings/FormulaSettingsSection';
import { ScreenTitle } from '../ui/ScreenTitle';
import { ScrollScreen } from '../ui/ScrollScreen';
import { AccountSection } from './AccountSection';
import { AppSection } from './AppSection';
import { SessionSection } from './SessionSection';

export function SettingsScreen(): ReactElement {
  const translate = useTranslate();
  const me = useAppSelector(selectMe);

  return (
    <ScrollScreen isTab>
      <ScreenTitle>{translate('common.tabs.settings')}</ScreenTitle>
      <AccountSection />
      <FormulaSettingsSection />
      <AppSection />
      {me && <SessionSection isGuest={me.isGuest} />}
    </ScrollScreen>
  );
}
