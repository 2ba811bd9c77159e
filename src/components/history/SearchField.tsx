import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../hooks/useTranslate';
import { searchTextChanged, selectSearchText } from '../../redux/historySlice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { MAX_DESCRIPTION_LENGTH } from '../../services/limits';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { createStyles, MIN_TOUCH_SIZE, RADII } from '../ui/theme';

export function SearchField(): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const searchText = useAppSelector(selectSearchText);

  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={18} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={translate('history.search')}
        placeholder={translate('history.search')}
        returnKeyType="search"
        maxLength={MAX_DESCRIPTION_LENGTH}
        value={searchText}
        onChangeText={(text) => dispatch(searchTextChanged(text))}
        style={styles.input}
      />
      {searchText !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          label={translate('history.clearSearch')}
          onPress={() => dispatch(searchTextChanged(''))}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
}));
