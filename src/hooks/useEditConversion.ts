import { goToConvert } from '../components/navigation/navigate';
import { useAppDispatch } from '../redux/hooks';
import { preferencesChanged } from '../redux/preferencesSlice';
import type { Conversion } from '../services/api/schema';
import { useReplaceDescription } from './useReplaceDescription';

/** Opens Convert with the conversion's description and target. Converting makes a new one. */
export function useEditConversion({ description, target }: Conversion): () => void {
  const dispatch = useAppDispatch();
  const replaceDescription = useReplaceDescription();

  return function editConversion() {
    replaceDescription(description);
    dispatch(preferencesChanged({ target }));
    goToConvert();
  };
}
