import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/context/services-context';
import { themedStyles } from '@/context/theme-context';
import type { MealPhoto } from '@/domain/meal';
import { visiblePath } from '@/domain/photo';

import { Icon } from './icon';

type Props = {
  photo: MealPhoto;
  size: 'photo' | 'thumbnail';
  /** Shows all of the photo, where the default crops it to fill the frame. */
  whole?: boolean;
  label?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
};

export function MealImage({ photo, size, whole, label = '', testID, style }: Props) {
  const styles = useStyles();
  const { files } = useServices().device;
  const path = visiblePath(photo, size);
  return (
    <View testID={testID} style={[styles.frame, !whole && styles.well, style]}>
      {path ? (
        <Image
          source={{ uri: files.uri(path) }}
          recyclingKey={photo.photoId}
          contentFit={whole ? 'contain' : 'cover'}
          // The file is on disk already, and a copy there would outlive a deleted meal.
          cachePolicy="memory"
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="cloud-download-outline" color="muted" />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  well: { backgroundColor: colors.well },
}));
