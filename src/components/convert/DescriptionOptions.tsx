import { memo } from 'react';
import { useTranslate } from '../../hooks/useTranslate';
import { openSheetChanged, selectTarget } from '../../redux/convertSlice';
import { selectHeaderRow } from '../../redux/draftSlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { FormulaSettingsButton } from '../formulaSettings/FormulaSettingsButton';
import { TextButton } from '../ui/TextButton';

export const DescriptionOptions = memo(function DescriptionOptions() {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const target = useAppSelector(selectTarget);
  const headerRow = useAppSelector(selectHeaderRow);

  return (
    <>
      <FormulaSettingsButton target={target} />
      {!headerRow && (
        <TextButton
          label={translate('convert.columns.title')}
          variant="caption"
          leadingIcon="add"
          onPress={() => dispatch(openSheetChanged('columns'))}
        />
      )}
    </>
  );
});
