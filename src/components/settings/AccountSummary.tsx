import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsPremium } from '../../hooks/useIsPremium';
import { useRemainingCount } from '../../hooks/useRemainingCount';
import { useTranslate } from '../../hooks/useTranslate';
import type { Me } from '../../services/api/schema';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { createStyles, RADII } from '../ui/theme';

const AVATAR_SIZE = 48;

function PlanLine({ expiresAt }: { expiresAt: string | null | undefined }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();
  const formatter = useFormatter();
  const isPremium = useIsPremium();
  const remainingCount = useRemainingCount();

  function getDetail(): string {
    if (!expiresAt) return translate('convert.remaining', { count: remainingCount ?? 0 });

    const date = formatter.formatDate(new Date(expiresAt));
    return translate(isPremium ? 'settings.premiumUntil' : 'settings.premiumEnded', { date });
  }

  return (
    <View style={styles.plan}>
      {isPremium ? (
        <Badge icon="star" tone="premium" label="Premium" />
      ) : (
        <Badge tone="accent" label={translate('settings.freePlan')} />
      )}
      <Text variant="caption" color="textSecondary" style={styles.planDetail}>
        {getDetail()}
      </Text>
    </View>
  );
}

/** Who is signed in, and on which plan. `me` is null before any session exists. */
export function AccountSummary({ me }: { me: Me | null }): ReactElement {
  const styles = useStyles();
  const translate = useTranslate();

  return (
    <View accessible style={styles.summary}>
      <View aria-hidden style={styles.avatar}>
        {me?.email ? (
          <Text variant="heading" weight="semibold" color="accent" allowFontScaling={false}>
            {me.email.charAt(0).toUpperCase()}
          </Text>
        ) : (
          <Icon name="person" size={22} color="accent" />
        )}
      </View>
      <View style={styles.texts}>
        <Text
          weight="semibold"
          numberOfLines={1}
          ellipsizeMode="middle"
          adjustsFontSizeToFit
          minimumFontScale={0.8}
        >
          {me?.email ?? translate('settings.guest')}
        </Text>
        <PlanLine expiresAt={me?.entitlement.expiresAt} />
      </View>
    </View>
  );
}

export function AccountSummarySkeleton(): ReactElement {
  const styles = useStyles();

  return (
    <Skeleton>
      <View style={styles.summary}>
        <View style={[styles.avatar, styles.skeletonAvatar]} />
        <View style={[styles.texts, styles.skeletonTexts]}>
          <SkeletonBlock width="70%" />
          <SkeletonBlock width="45%" />
        </View>
      </View>
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 16 },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentSoft,
  },
  texts: { flex: 1, gap: 4 },
  plan: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  planDetail: { flexShrink: 1 },
  skeletonAvatar: { backgroundColor: colors.border },
  skeletonTexts: { gap: 12 },
}));
