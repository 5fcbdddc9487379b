import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Card, Fill, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toasts';
import { useAction } from '@/components/ui/use-action';
import { useServices } from '@/context/services-context';
import { useStore } from 'zustand';

export function LocationOffer() {
  const { t } = useTranslation();
  const { tagger } = useServices();
  const offering = useStore(tagger.offering);
  const decline = useAction(tagger.disable);
  const accept = useAction(async () => {
    if (!(await tagger.enable())) showToast('error', t('capture.locationOffer.denied'));
  });

  if (!offering) return null;
  return (
    <Card>
      <Row>
        <Icon name="location" size={24} color="coral" />
        <Fill>
          <Text strong>{t('capture.locationOffer.title')}</Text>
          <Text variant="caption" color="muted">
            {t('capture.locationOffer.body')}
          </Text>
        </Fill>
      </Row>
      <Row wrap>
        <Button compact kind="soft" label={t('common.notNow')} onPress={() => decline.run()} />
        <Button compact label={t('capture.locationOffer.accept')} onPress={() => accept.run()} />
      </Row>
    </Card>
  );
}
