// Stars or unstars a POI.
import { t } from '../../locales';
import { IconButton } from '../kit';

export function StarButton({ poi, isFavourite, onPress }) {
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'primary' : 'faint'}
      label={t(isFavourite ? 'browse.unstar' : 'browse.star', { name: poi.name })}
      onPress={onPress}
    />
  );
}
