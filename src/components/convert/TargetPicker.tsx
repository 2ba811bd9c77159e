import type { ReactElement } from 'react';
import { useTranslate } from '../../hooks/useTranslate';
import { selectTarget } from '../../redux/convertSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { preferencesChanged, TARGETS } from '../../redux/preferencesSlice';
import { TARGET_NAMES } from '../formula/programs';
import { SegmentedControl } from '../ui/SegmentedControl';

const OPTIONS = TARGETS.map((target) => ({ value: target, label: TARGET_NAMES[target] }));

export function TargetPicker(): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const selectedTarget = useAppSelector(selectTarget);

  return (
    <SegmentedControl
      label={translate('convert.target')}
      options={OPTIONS}
      selectedValue={selectedTarget}
      onSelect={(target) => dispatch(preferencesChanged({ target }))}
    />
  );
}
