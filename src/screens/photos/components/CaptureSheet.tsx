import { Sheet } from '../../../components/Sheet';
import { AppText, Button } from '../../../components/ui';
import { useDevice } from '../../../hooks/contexts';
import { useAction } from '../../../hooks/useAction';
import { useText } from '../../../text';
import type { Capture } from '../useCapture';
import { SourceTiles } from './SourceTiles';

export function CaptureSheet({ capture }: { capture: Capture }) {
  const { t } = useText();
  const { system } = useDevice();
  const [openSettings] = useAction(() => system.openSettings().then(capture.dismiss));
  if (!capture.sheet) return null;

  const { denied } = capture.sheet;
  return denied ? (
    <Sheet key="denied" title={t(`photos.denied.${denied}.title`)} onClose={capture.dismiss}>
      <AppText color="secondary">{t(`photos.denied.${denied}.body`)}</AppText>
      <Button label={t('photos.openSettings')} onPress={openSettings} />
    </Sheet>
  ) : (
    <Sheet title={t('photos.add')} onClose={capture.dismiss}>
      <SourceTiles tall capture={capture} />
      <AppText centered variant="meta" color="secondary">
        {t('photos.sourceHint')}
      </AppText>
    </Sheet>
  );
}
