import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MiniMap } from '@/components/map/mini-map';
import { useDirections } from '@/components/map/use-directions';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Card, Fill, Row } from '@/components/ui/layout';
import { Chevron, ListCard, ListRow } from '@/components/ui/list-row';
import { GrowingTextField } from '@/components/ui/text-field';
import { useServices } from '@/context/services-context';
import type { Coordinates } from '@/domain/meal';
import { describeCoordinates, NO_LOCATION, placeOf } from '@/domain/place';
import { useTypedField, type EntryForm } from '@/hooks/use-entry-form';

import { FieldError } from './field-error';

function PlaceName({ form, place }: { form: EntryForm; place: Coordinates }) {
  const { t } = useTranslation();
  return (
    <Row style={{ marginVertical: -8 }}>
      <Icon name="location" color="coral" />
      <Fill>
        <GrowingTextField
          {...useTypedField(form, 'placeName')}
          oneParagraph
          label={t('place.name')}
          placeholder={describeCoordinates(place)}
        />
      </Fill>
    </Row>
  );
}

export function LocationCard({ form }: { form: EntryForm }) {
  const { t } = useTranslation();
  const { drafts } = useServices();
  const navigation = useNavigation();
  const openDirections = useDirections();
  const { id } = form.entry;
  const place = placeOf(form.entry);
  const dropPin = () => navigation.navigate('PinDrop', { id });

  if (!place) {
    return (
      <ListCard>
        <ListRow
          icon="location-outline"
          label={t('place.set')}
          end={<Chevron />}
          onPress={dropPin}
        />
      </ListCard>
    );
  }
  return (
    <Card>
      <PlaceName form={form} place={place} />
      <FieldError form={form} name="placeName" />
      <MiniMap lat={place.lat} lng={place.lng} />
      <Row wrap>
        <Button
          compact
          icon="navigate"
          label={t('place.directions')}
          onPress={() => openDirections(place)}
        />
        <Button compact kind="soft" label={t('place.set')} onPress={dropPin} />
        <Button
          compact
          kind="soft"
          label={t('place.remove')}
          onPress={() => drafts.stage(id, NO_LOCATION)}
        />
      </Row>
    </Card>
  );
}
