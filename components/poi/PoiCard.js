// A POI in a list: opens on tap, with a star beside it.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { POI_TYPE_ICONS } from '../../constants/icons';
import { GAP } from '../../constants/layout';
import { describePoi } from '../../utils/poiText';
import { Card, IconDisc, Text, Touchable } from '../kit';
import { StarButton } from './StarButton';

/** `onOpen` and `onToggleFavourite` receive the POI. `trailing` is a further control. */
export const PoiCard = memo(function PoiCard({
  poi,
  isFavourite,
  onOpen,
  onToggleFavourite,
  trailing,
}) {
  const description = describePoi(poi);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${poi.name}, ${description}`}
        onPress={() => onOpen(poi)}
        style={styles.summary}
      >
        <IconDisc name={POI_TYPE_ICONS[poi.type]} size={44} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {poi.name}
          </Text>
          <Text variant="note" color="supporting" numberOfLines={1}>
            {description}
          </Text>
        </View>
      </Touchable>
      <StarButton poi={poi} isFavourite={isFavourite} onPress={() => onToggleFavourite(poi)} />
      {trailing}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: 6 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: 14,
    paddingRight: 0,
  },
  texts: { flex: 1, gap: 2 },
});
