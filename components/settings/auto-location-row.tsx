import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAction } from '@/components/ui/use-action';
import { useServices, useSetting } from '@/context/services-context';
import { useLocationPermission } from '@/hooks/use-location-permission';

export function AutoLocationRow() {
  const { t } = useTranslation();
  const { device, tagger } = useServices();
  const on = useSetting('autoLocation');
  const allowed = useLocationPermission();
  const [refused, setRefused] = useState(false);
  const settings = useAction(device.system.openSettings);
  const toggle = useAction(async () =>
    on ? tagger.disable() : setRefused(!(await tagger.enable())),
  );
  return (
    <>
      <SwitchRow
        on={on}
        icon="location-outline"
        label={t('settings.autoLocation')}
        onPress={() => toggle.run()}
      />
      {(on || refused) && allowed === false && (
        <View style={styles.denied}>
          <ErrorText>{t('settings.locationDenied')}</ErrorText>
          <Button
            compact
            kind="soft"
            label={t('common.openSettings')}
            onPress={() => settings.run()}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ denied: { gap: 10, paddingBottom: 10 } });
