import { useState } from 'react';
import { Chip, ChipRow, type ChipProps } from '../../../components/ui';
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
export function LocationChips({ onChoose }: { onChoose: (location: string) => void }) {
  const { t } = useText();
  const [room, setRoom] = useState<string>();

  function chooseSurface(surface: string) {
    setRoom(undefined);
    onChoose(t('items.place', { room, surface: surface.toLowerCase() }));
  }

  const chip = (label: string, choose: (label: string) => void) => ({
    label,
    onPress: () => choose(label),
  });
  const chips: ChipProps[] = room
    ? [
        { label: room, selected: true, icon: 'x', onPress: () => setRoom(undefined) },
        ...SURFACES.map(name => chip(t(`items.surfaces.${name}`), chooseSurface)),
      ]
    : [
        ...ROOMS.map(name => chip(t(`items.rooms.${name}`), setRoom)),
        chip(t('items.noSeepage'), onChoose),
      ];

  return (
    <ChipRow>
      {chips.map((each, place) => (
        // By place, so that a step relabels the chips rather than building new ones.
        <Chip key={place} {...each} />
      ))}
    </ChipRow>
  );
}
