import { memo, useState } from 'react';
import { Chip, ChipRow } from '../../../components/ui';
import { useText } from '../../../text';

const ROOMS = [
  'bathroom',
  'kitchen',
  'bedroom',
  'livingRoom',
  'balcony',
  'corridor',
  'roof',
] as const;
const SURFACES = ['ceiling', 'wall', 'floor', 'window', 'pipe', 'externalWall'] as const;

/** Names a seepage location in two taps: the room, then the surface. */
export const LocationChips = memo(function LocationChips({
  onChoose,
}: {
  onChoose: (location: string) => void;
}) {
  const { t } = useText();
  const [room, setRoom] = useState<string>();

  function chooseSurface(surface: string) {
    setRoom(undefined);
    onChoose(t('items.place', { room, surface: surface.toLowerCase() }));
  }

  return room ? (
    <ChipRow>
      <Chip selected icon="x" label={room} onPress={() => setRoom(undefined)} />
      {SURFACES.map(name => t(`items.surfaces.${name}`)).map(surface => (
        <Chip key={surface} label={surface} onPress={() => chooseSurface(surface)} />
      ))}
    </ChipRow>
  ) : (
    <ChipRow>
      {ROOMS.map(name => t(`items.rooms.${name}`)).map(each => (
        <Chip key={each} label={each} onPress={() => setRoom(each)} />
      ))}
      <Chip label={t('items.noSeepage')} onPress={() => onChoose(t('items.noSeepage'))} />
    </ChipRow>
  );
});
