// POI cards that can be dragged by their handles into a new order.
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { CONTENT_COLUMN, TOUCH_TARGET } from '../../constants/layout';
import { t } from '../../locales';
import { Icon } from '../kit';
import { PoiCard } from '../poi/PoiCard';

const ACTION_OFFSETS = { moveUp: -1, moveDown: 1 };

// A screen reader cannot drag, so the handle also offers the two moves as actions.
function DragHandle({ poi, onMoveBy }) {
  return (
    <Sortable.Handle>
      <View
        accessible
        role="img"
        aria-label={t('favourites.reorder', { name: poi.name })}
        accessibilityActions={Object.keys(ACTION_OFFSETS).map((name) => ({
          name,
          label: t(`favourites.${name}`),
        }))}
        onAccessibilityAction={(event) => onMoveBy(ACTION_OFFSETS[event.nativeEvent.actionName])}
        style={styles.handle}
      >
        <Icon name="reorder-three" size={28} color="faint" />
      </View>
    </Sortable.Handle>
  );
}

/** `onMove` receives the old and the new index; `onOpen` and `onUnstar` receive the POI. */
export function SortablePoiList({ pois, onOpen, onUnstar, onMove }) {
  const scrollViewRef = useAnimatedRef();
  const isSortable = pois.length > 1;

  const renderPoi = useCallback(
    ({ item: poi, index }) => (
      <PoiCard
        isFavourite
        poi={poi}
        onOpen={onOpen}
        onToggleFavourite={onUnstar}
        trailing={
          isSortable && (
            <DragHandle poi={poi} onMoveBy={(offset) => onMove(index, index + offset)} />
          )
        }
      />
    ),
    [isSortable, onMove, onOpen, onUnstar],
  );

  return (
    <GestureHandlerRootView>
      <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={CONTENT_COLUMN}>
        <Sortable.Grid
          customHandle
          data={pois}
          renderItem={renderPoi}
          rowGap={10}
          activeItemScale={1.03}
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          overDrag="vertical"
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scrollViewRef}
          onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
        />
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
