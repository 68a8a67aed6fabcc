import { Image, StyleSheet } from 'react-native';
import { useLogo } from '../../../api/company/hooks';
import { AppText, Button, ButtonRow, GlassCard, useToast } from '../../../components/ui';
import { useDevice } from '../../../hooks/contexts';
import { useAction } from '../../../hooks/useAction';
import { useText } from '../../../text';

export function LogoCard({ logoKey }: { logoKey: string | null }) {
  const { t } = useText();
  const { system, camera } = useDevice();
  const toast = useToast();
  const logo = useLogo(logoKey);

  async function choosePicture() {
    // A file keeps its transparency, which the photo library's JPEG loses.
    if (system.chooseFile) return system.chooseFile(['.png', '.jpg', '.jpeg', '.webp']);
    const result = await camera.pick('library', 1);
    const picture = result.status === 'picked' ? result.pictures[0] : undefined;
    if (!picture && result.status !== 'cancelled')
      toast({ text: t('photos.failed.library'), isError: true });
    return picture;
  }

  const [remove, isRemoving] = useAction(logo.remove);
  const [replace, isReplacing] = useAction(async () => {
    const picture = await choosePicture();
    if (picture) await logo.replace(picture);
  });

  return (
    <GlassCard title={t('company.logo')}>
      {logo.uri ? (
        <Image
          aria-label={t('company.logo')}
          source={{ uri: logo.uri }}
          resizeMode="contain"
          style={styles.logo}
        />
      ) : (
        <AppText color="secondary">{t('company.logoHint')}</AppText>
      )}
      <ButtonRow>
        <Button
          grow
          variant="tinted"
          icon="upload"
          label={t(logoKey ? 'company.replaceLogo' : 'company.chooseLogo')}
          busy={isReplacing}
          onPress={replace}
        />
        {logoKey ? (
          <Button
            grow
            variant="grey"
            label={t('company.removeLogo')}
            busy={isRemoving}
            onPress={remove}
          />
        ) : null}
      </ButtonRow>
    </GlassCard>
  );
}

const styles = StyleSheet.create({ logo: { width: '100%', height: 88 } });
