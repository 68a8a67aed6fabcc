import { useEffect, useRef, useState } from 'react';
import { SECOND } from '../../../../domain/dates';
import { isLowAccuracy } from '../../../../domain/location';
import type { Case } from '../../../../domain/schemas/case';
import { formatMoment } from '../../../../locales/dateText';
import { AppText, Button, Column, Strip, SwitchRow, useToast } from '../../../components/ui';
import { FIX_DEADLINE, type LocationResult } from '../../../device/location';
import { useWorkspace } from '../../../hooks/contexts';
import { useAction } from '../../../hooks/useAction';
import { useText } from '../../../text';
import { accuracyText } from '../locationText';

// A sheet left open while walking to the flat would otherwise record where it was opened.
const PREVIEW_LIFETIME = 30 * SECOND;

const NO_LOCATION = { status: 'unavailable' } as const;

/** Starts locating as soon as the switch is on, so that the fix is usually there by Confirm. */
function useLocationPreview(isWanted: boolean) {
  const { location, clock } = useWorkspace().device;
  const [result, setResult] = useState<LocationResult>();
  const attempt = useRef<{ startedAt: number; answer: Promise<LocationResult> }>(undefined);

  useEffect(() => {
    if (!isWanted) return;
    setResult(undefined);
    attempt.current = { startedAt: clock.now(), answer: location.locate() };
    void attempt.current.answer.then(setResult);
    return clock.after(FIX_DEADLINE, () => setResult(known => known ?? NO_LOCATION));
  }, [isWanted, location, clock]);

  function take() {
    if (!isWanted || !attempt.current) return NO_LOCATION;
    const isFresh = clock.now() - attempt.current.startedAt < PREVIEW_LIFETIME;
    if (result?.status === 'denied' || (isFresh && result?.status === 'recorded')) return result;
    return isFresh && !result ? attempt.current.answer : location.locate();
  }
  return { preview: isWanted ? result : NO_LOCATION, take };
}

function LocationStatus({ preview }: { preview?: LocationResult }) {
  const { t } = useText();
  if (!preview) return <Strip tone="blue" icon="mapPin" text={t('checkIn.locating')} />;
  if (preview.status !== 'recorded')
    return <Strip tone="grey" icon="mapPin" text={t('checkIn.notRecorded')} />;
  const isLow = isLowAccuracy(preview);
  const accuracy = accuracyText(t, preview.accuracyM, isLow);
  return (
    <Strip
      tone={isLow ? 'amber' : 'green'}
      icon="mapPin"
      text={t('checkIn.located', { accuracy })}
    />
  );
}

export function CheckInForm({ record, onDone }: { record: Case; onDone: () => void }) {
  const { t } = useText();
  const { work, now } = useWorkspace();
  const toast = useToast();
  const [recordsLocation, setRecordsLocation] = useState(true);
  const { preview, take } = useLocationPreview(recordsLocation);
  const [confirm, isSaving] = useAction(async () => {
    await work.checkIn(record, take());
    onDone();
    toast({ text: t('checkIn.done') });
  });

  return (
    <>
      <Column gap="xs">
        <AppText variant="strong">{`${record.caseNo} · ${formatMoment(t, now(), 'weekday')}`}</AppText>
        <AppText numberOfLines={4}>{record.siteAddress}</AppText>
      </Column>
      <SwitchRow
        icon="mapPin"
        label={t('checkIn.recordLocation')}
        value={recordsLocation}
        onChange={setRecordsLocation}
      />
      <LocationStatus preview={preview} />
      <AppText variant="meta" color="secondary">
        {t('checkIn.privacy')}
      </AppText>
      <Button label={t('checkIn.confirm')} busy={isSaving} onPress={confirm} />
    </>
  );
}
