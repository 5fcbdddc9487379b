import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MealList } from '@/components/timeline/meal-list';
import { Fill, Row } from '@/components/ui/layout';
import { RoundButton } from '@/components/ui/round-button';
import { Text } from '@/components/ui/text';
import { FLOATING_SHADOW, GUTTER, RADIUS } from '@/constants/theme';
import { themedStyles } from '@/context/theme-context';
import type { MealFilter } from '@/domain/meal-query';
import { useMealPages } from '@/hooks/use-meals';
import { useToday } from '@/hooks/use-today';

import { PlaceRow } from './place-row';

/** What was eaten at a tapped pin: one meal's card, or a list of several. */
export function SpotMeals({ filter, onClose }: { filter: MealFilter; onClose(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const [first, second] = useMealPages(filter, 'newest').data?.pages[0]?.entries ?? [];

  if (!first) return null;
  if (!second) {
    return (
      <View style={styles.foot}>
        <PlaceRow
          dated
          entry={first}
          today={today}
          onOpen={(id) => navigation.navigate('Entry', { id })}
        />
      </View>
    );
  }
  return (
    <View style={[styles.foot, styles.panel]}>
      <Row style={styles.heading}>
        <Fill>
          <Text variant="section" role="heading">
            {t('map.atThisSpot')}
          </Text>
        </Fill>
        <RoundButton label={t('common.close')} icon="close" fill="clear" onPress={onClose} />
      </Row>
      <MealList
        flat
        filter={filter}
        sort="newest"
        RowView={PlaceRow}
        bottomClearance={0}
        renderEmpty={() => null}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  panel: {
    height: '68%',
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.page,
    boxShadow: FLOATING_SHADOW,
  },
  heading: { paddingLeft: GUTTER, paddingRight: 6, paddingTop: 6 },
}));
