import { useEffect, useState, type ReactNode } from 'react';

import { BusyView } from '../../components/BusyView';
import { Button } from '../../components/Button';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { StatusView } from '../../components/StatusView';
import { formatCount } from '../../domain/formatting/format';
import { reportFailure, showToast } from '../../hooks/toast';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore } from '../../hooks/useAppStore';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useOwnScreen } from '../../hooks/useOwnScreen';
import { useServices } from '../../hooks/useServices';
import { useShowAllPlaces } from '../../hooks/useShowAllPlaces';

export function ImportedView({ placeIds }: { placeIds: string[] }): ReactNode {
  const { placeService, haptics } = useServices();
  const navigation = useAppNavigation();
  const { closeScreen } = useOwnScreen();
  const requestConfirmation = useConfirmation();
  const showAllPlaces = useShowAllPlaces();
  const [isUndoing, setIsUndoing] = useState(false);
  const unlocatedCount = useAppStore(
    'places',
    ({ entriesById }) => placeIds.filter((id) => entriesById.get(id)?.place.lat === null).length,
  );
  const countText = formatCount(placeIds.length, 'place');
  useAnnouncement(`${countText} imported`);
  useEffect(() => haptics.playSuccess(), [haptics]);

  async function undoImport(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Undo this import?',
      message: `This removes the ${countText} that it added. Your other places stay.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsUndoing(true);
    if (await reportFailure('Couldn’t undo the import', placeService.deletePlaces(placeIds))) {
      showToast('Import undone');
      closeScreen();
    } else {
      setIsUndoing(false);
    }
  }

  if (isUndoing) {
    return (
      <ScreenContent>
        <BusyView title={`Removing ${countText}…`} />
      </ScreenContent>
    );
  }
  return (
    <ScreenContent>
      <StatusView
        icon="checkmark-circle"
        color="success"
        title={`${countText} imported`}
        message={
          unlocatedCount > 0
            ? `${formatCount(unlocatedCount, 'place isn’t', 'places aren’t')} on the map yet. Find locations now, or later from the Map tab.`
            : 'Everything is in your list and on the map.'
        }
      >
        <Button label="Show my places" onPress={showAllPlaces} />
        {unlocatedCount > 0 && (
          <Button
            label="Find locations"
            variant="text"
            onPress={() => navigation.navigate('UnlocatedPlaces')}
          />
        )}
        <Button label="Undo import" variant="textDanger" onPress={undoImport} />
      </StatusView>
    </ScreenContent>
  );
}
