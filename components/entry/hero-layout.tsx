import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/back-button';
import { MealImage } from '@/components/ui/meal-image';
import { Tap } from '@/components/ui/tap';
import { TopCorners, useTopClearance } from '@/components/ui/top-corners';
import { GUTTER, RADIUS } from '@/constants/theme';
import { useServices } from '@/context/services-context';
import { themedStyles } from '@/context/theme-context';
import type { MealEntry } from '@/domain/meal';

import { EntryActions } from './entry-actions';

const HERO_HEIGHT = 320;

/** The meal's photo, under a panel that overlaps it. */
export function HeroLayout({ entry, children }: { entry: MealEntry; children: ReactNode }) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const photoEndsAt = HERO_HEIGHT - RADIUS.panel - useTopClearance();
  const [pastPhoto, setPastPhoto] = useState(false);
  const fill = pastPhoto ? 'surface' : 'scrim';
  const { id } = entry;

  useEffect(() => sync.prioritise([id]), [sync, id]);

  return (
    // iOS's scroll view makes room for the keyboard itself; Android's needs to be given less.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.page}
    >
      <TopCorners solid={pastPhoto}>
        <BackButton fill={fill} />
        <EntryActions id={id} fill={fill} />
      </TopCorners>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setPastPhoto(nativeEvent.contentOffset.y > photoEndsAt)}
      >
        <Tap aria-label={t('entry.viewPhoto')} onPress={() => navigation.navigate('Photo', { id })}>
          <MealImage testID="meal-photo" photo={entry} size="photo" style={styles.hero} />
        </Tap>
        <View style={[styles.panel, { paddingBottom: insets.bottom + GUTTER }]}>{children}</View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  hero: { height: HERO_HEIGHT },
  panel: {
    gap: 10,
    marginTop: -RADIUS.panel,
    paddingTop: 10,
    paddingHorizontal: GUTTER,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.page,
  },
}));
