import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatMissingCount } from '../../domain/workouts/mediaTally';
import { useAppSelector } from '../../store/hooks';
import {
  selectIsCountingMissing,
  selectMissingItems,
} from '../../store/workouts/mediaIndexSelectors';
import { Button } from '../common/Button';
import { HeroCard } from './HeroCard';

/** Renders nothing while no item is known to lack a location. */
export function MissingLocationsCard(): ReactElement | null {
  const navigation = useNavigation();
  const items = useAppSelector(selectMissingItems);
  const isCounting = useAppSelector(selectIsCountingMissing);
  if (items.length === 0) {
    return null;
  }
  return (
    <HeroCard
      eyebrow="Missing locations"
      title={formatMissingCount(items)}
      message={isCounting ? 'Still checking your library…' : 'Your routes know where you were.'}
      action={
        <Button
          label="Review"
          accessibilityLabel="Review missing locations"
          size="pill"
          onPress={() => navigation.navigate('MissingLocations')}
        />
      }
    />
  );
}
