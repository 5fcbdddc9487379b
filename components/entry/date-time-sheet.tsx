import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useServices } from '@/context/services-context';
import { useTheme } from '@/context/theme-context';
import { momentAtOffset, wallClock, type Moment } from '@/domain/local-time';

type Props = { moment: Moment; onChange(capturedAt: string): void; onClose(): void };

/** Edits the time as it read where the meal was taken. */
export function DateTimeSheet({ moment, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const { language, scheme } = useTheme();
  const { device } = useServices();
  return (
    <Sheet headed holdsWheels label={t('entry.dateTime')} onClose={onClose}>
      <device.DatePicker
        label={t('entry.dateTime')}
        wallClock={wallClock(moment)}
        language={language}
        scheme={scheme}
        onChange={(wall) => onChange(momentAtOffset(wall, moment.utcOffsetMin).capturedAt)}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
