import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Icon } from '@/components/ui/icon';
import { Card, Fill, Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useServices, useSetting } from '@/context/services-context';
import { momentIn } from '@/domain/local-time';
import { useAccount, useSyncStatus } from '@/hooks/use-account';
import { useFormats } from '@/hooks/use-formats';
import { useOnline } from '@/hooks/use-presence';
import { useToday } from '@/hooks/use-today';

function LastSync() {
  const { t } = useTranslation();
  const { clock } = useServices().device;
  const formats = useFormats();
  const today = useToday();
  const at = useSetting('lastSyncAt');
  return (
    <Text variant="caption" color="muted">
      {at
        ? t('sync.last', {
            when: formats.dayAndTime(momentIn(clock.timeZone(), Date.parse(at)), today),
          })
        : t('sync.never')}
    </Text>
  );
}

export function SyncCard() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { expired } = useAccount();
  const { phase, progress, counts } = useSyncStatus();
  const online = useOnline();
  if (!counts) return null;

  const outstanding = [
    counts.pending > 0 && t('sync.pending', { count: counts.pending }),
    counts.photosToFetch > 0 && t('sync.photosToFetch', { count: counts.photosToFetch }),
    phase === 'syncing' && t('sync.syncing'),
    (expired || !online || phase === 'failed' || counts.failed > 0) && t('sync.paused'),
  ].find(Boolean);
  const step = progress && t(`sync.${progress.kind}`, progress);

  return (
    <Card>
      <Row style={{ gap: 12 }}>
        <Icon name={outstanding ? 'cloud-outline' : 'cloud-done-outline'} size={24} />
        <Fill>
          <Text strong>{outstanding || t('sync.upToDate')}</Text>
          <LastSync />
        </Fill>
      </Row>
      {progress && step && <ProgressBar label={step} done={progress.done} total={progress.total} />}
      {(step || !online) && (
        <Text variant="caption" color="muted">
          {online ? step : t('sync.offline')}
        </Text>
      )}
      {online && !expired && phase === 'failed' && <ErrorText>{t('sync.failed')}</ErrorText>}
      {counts.failed > 0 && <ErrorText>{t('sync.stuck', { count: counts.failed })}</ErrorText>}
      <Button
        compact
        kind="soft"
        label={t('sync.now')}
        busy={phase === 'syncing'}
        disabled={expired}
        onPress={() => sync.now()}
      />
    </Card>
  );
}
