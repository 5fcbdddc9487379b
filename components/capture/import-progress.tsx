import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useServices } from '@/context/services-context';

export function ImportProgress() {
  const { t } = useTranslation();
  const progress = useStore(useServices().importer.progress);
  if (!progress) return null;
  const label = t('import.progress', { current: progress.done + 1, total: progress.total });
  return (
    <Card>
      <Text strong>{label}</Text>
      <ProgressBar label={label} {...progress} />
    </Card>
  );
}
