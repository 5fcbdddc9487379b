import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Card, Fill, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useAction } from '@/components/ui/use-action';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useAccountPrompt } from '@/context/account-prompt-context';
import { useServices } from '@/context/services-context';
import { themedStyles } from '@/context/theme-context';
import { GUEST_LIMIT } from '@/domain/meal';
import { useAccount } from '@/hooks/use-account';
import { useGuestCount } from '@/hooks/use-meals';

function Identity({ icon, name, detail }: { icon: IconName; name?: string; detail?: string }) {
  const styles = useStyles();
  return (
    <Row style={styles.identity}>
      <View style={styles.avatar}>
        <Icon name={icon} />
      </View>
      <Fill>
        <Text variant="section">{name}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Fill>
    </Row>
  );
}

export function AccountCard() {
  const { t } = useTranslation();
  const { show } = useAccountPrompt();
  const { loaded, account, expired } = useAccount();
  const guestMeals = useGuestCount();
  const upload = useAction(useServices().account.uploadGuestMeals);
  const signIn = <Button label={t('account.signIn')} onPress={() => show({ kind: 'signIn' })} />;

  if (!loaded || guestMeals === undefined) return null;
  if (!account) {
    const used = t('account.used', { used: guestMeals, limit: GUEST_LIMIT });
    return (
      <Card>
        <Identity icon="person" name={t('account.guest')} detail={used} />
        <ProgressBar label={used} done={guestMeals} total={GUEST_LIMIT} />
        {signIn}
      </Card>
    );
  }

  const { displayName, email, provider } = account;
  const [name, detail] = [displayName, email, t(`account.signedInWith.${provider}`)].flatMap(
    (line) => line || [],
  );
  return (
    <Card>
      <Identity icon={`logo-${provider}`} name={name} detail={detail} />
      {expired && <Text color="muted">{t('account.expired')}</Text>}
      {expired && signIn}
      {guestMeals > 0 && (
        <>
          <Text color="muted">{t('account.onDeviceOnly', { count: guestMeals })}</Text>
          <Button
            compact
            kind="soft"
            label={t('upload.accept')}
            busy={upload.busy}
            onPress={() => upload.run()}
          />
        </>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  identity: { gap: 12 },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.round,
    backgroundColor: colors.well,
  },
}));
