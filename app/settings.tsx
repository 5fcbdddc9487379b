import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AccountActions } from '@/components/account/account-actions';
import { AccountCard } from '@/components/account/account-card';
import { SyncCard } from '@/components/account/sync-card';
import { AutoLocationRow } from '@/components/settings/auto-location-row';
import { Section } from '@/components/settings/section';
import { SegmentedSetting } from '@/components/settings/segmented-setting';
import { Card } from '@/components/ui/layout';
import { Chevron, ListCard, ListRow } from '@/components/ui/list-row';
import { useTabBarClearance } from '@/components/ui/tab-bar';
import { TabPage } from '@/components/ui/tab-page';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { useAccount } from '@/hooks/use-account';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { account } = useAccount();
  const { version } = useServices().device;
  const navigation = useNavigation();
  const paddingBottom = useTabBarClearance();
  return (
    <TabPage title={t('tabs.Settings')}>
      <ScrollView contentContainerStyle={[styles.sections, { paddingBottom }]}>
        <AccountCard />
        {account && (
          <Section heading={t('sync.heading')}>
            <SyncCard />
          </Section>
        )}
        <Section heading={t('settings.appearance')}>
          <Card>
            <SegmentedSetting
              setting="theme"
              label={t('settings.theme')}
              options={t('settings.themes', { returnObjects: true })}
            />
            <SegmentedSetting
              setting="fontScale"
              label={t('settings.fontSize')}
              options={t('settings.fontSizes', { returnObjects: true })}
            />
            <SegmentedSetting
              setting="language"
              label={t('settings.language')}
              options={t('settings.languages', { returnObjects: true })}
            />
          </Card>
        </Section>
        <Section heading={t('settings.diary')}>
          <ListCard>
            <AutoLocationRow />
          </ListCard>
        </Section>
        {account && (
          <Section heading={t('account.heading')}>
            <AccountActions />
          </Section>
        )}
        <ListCard>
          <ListRow
            icon="shield-checkmark-outline"
            label={t('settings.about')}
            end={<Chevron />}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
        <Text variant="caption" color="muted" centered>
          {t('settings.version', { version })}
        </Text>
      </ScrollView>
    </TabPage>
  );
}

const styles = StyleSheet.create({ sections: { gap: GUTTER, paddingHorizontal: GUTTER } });
