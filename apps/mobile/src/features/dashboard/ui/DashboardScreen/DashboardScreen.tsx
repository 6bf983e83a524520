import { useState, type ReactElement } from 'react';

import { getFavoriteControls } from '@/domain/favorite/favorites';
import { useStores } from '@/store/contexts';
import { useHomeIndex, useRecordValue, useSelectedHome } from '@/store/hooks';

import { FavoritesEditor } from '../FavoritesEditor';
import { HomeOverview } from '../HomeOverview';

export function DashboardScreen(): ReactElement | null {
  const index = useHomeIndex();
  const home = useSelectedHome();
  const favorites = useRecordValue(useStores().favorites.record);
  const [isEditing, setIsEditing] = useState(false);
  const controls = getFavoriteControls(index, favorites).filter(
    ({ homeId }) => homeId === home?.id,
  );

  if (isEditing && controls.length === 0) setIsEditing(false);

  if (!home) return null;
  return isEditing ? (
    <FavoritesEditor controls={controls} onDone={() => setIsEditing(false)} />
  ) : (
    <HomeOverview home={home} favoriteControls={controls} onEdit={() => setIsEditing(true)} />
  );
}
