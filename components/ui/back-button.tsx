import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RoundButton } from './round-button';

export function BackButton({ fill }: { fill: 'scrim' | 'surface' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RoundButton
      label={t('common.back')}
      icon="chevron-back"
      fill={fill}
      onPress={() => navigation.goBack()}
    />
  );
}
