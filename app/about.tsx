import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Paragraphs } from '@/components/settings/paragraphs';
import { Section } from '@/components/settings/section';
import { PushedPage } from '@/components/ui/pushed-page';
import { GUTTER } from '@/constants/theme';

const PRIVACY = ['guest', 'signedIn', 'places', 'maps', 'tracking'] as const;
const CREDITS = ['worldNames', 'koreanNames', 'mapData', 'fonts'] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <PushedPage title={t('settings.about')}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.sections}>
        <Section heading={t('about.privacy')}>
          <Paragraphs texts={PRIVACY.map((key) => t(`about.${key}`))} />
        </Section>
        <Section heading={t('about.credits')}>
          <Paragraphs texts={CREDITS.map((key) => t(`about.${key}`))} />
        </Section>
      </ScrollView>
    </PushedPage>
  );
}

const styles = StyleSheet.create({ sections: { gap: GUTTER, padding: GUTTER, paddingTop: 4 } });
