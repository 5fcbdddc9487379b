import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { GUTTER } from '@/constants/theme';
import { dayBefore } from '@/domain/local-time';
import { useFormats } from '@/hooks/use-formats';

export function DayHeading({ day, today }: { day: string; today: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const nearDays = { [today]: t('timeline.today'), [dayBefore(today)]: t('timeline.yesterday') };
  return (
    <Text variant="section" role="heading" style={styles.heading}>
      {nearDays[day] ?? formats.day(day, today)}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: 8 },
});
