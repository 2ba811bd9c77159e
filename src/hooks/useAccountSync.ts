import { useEffect } from 'react';
import { selectMe } from '../redux/cacheSlice';
import { useListConversionsInfiniteQuery } from '../redux/conversionEndpoints';
import { useAppSelector } from '../redux/hooks';
import { selectLanguage, selectNotation, selectPreferences } from '../redux/preferencesSlice';
import { useGetMeQuery, useUpdateMeMutation } from '../redux/profileEndpoints';
import { selectHasSession } from '../redux/sessionSlice';

/** Keeps the cached profile and history current, whichever screens the user opens. */
export function useAccountSync(): void {
  const hasSession = useAppSelector(selectHasSession);
  const notation = useAppSelector(selectNotation);
  const language = useAppSelector(selectLanguage);
  const target = useAppSelector((state) => selectPreferences(state).target);
  const isProfileStale = useAppSelector((state) => {
    const me = selectMe(state);
    return me !== null && (me.locale !== language || me.lastTarget !== (target ?? me.lastTarget));
  });
  const [updateMe] = useUpdateMeMutation();

  const options = { skip: !hasSession, refetchOnFocus: true, refetchOnMountOrArgChange: true };
  useGetMeQuery(undefined, options);
  useListConversionsInfiniteQuery({ search: '', notation }, options);

  // The server writes emails in the profile's locale, and a new device starts on its last target.
  useEffect(() => {
    if (isProfileStale) void updateMe({ locale: language, lastTarget: target ?? undefined });
  }, [isProfileStale, language, target, updateMe]);
}
