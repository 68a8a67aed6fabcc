import { PlainPage } from '../../components/PlainPage';
import { AppText, Column, GlassCard, IconTile, Row } from '../../components/ui';
import { useText } from '../../text';

const KINDS = [
  ['location', 'mapPin'],
  ['contact', 'user'],
  ['content', 'images'],
  ['identifiers', 'keyRound'],
] as const;

export function PrivacyScreen() {
  const { t } = useText();
  return (
    <PlainPage title={t('privacy.title')}>
      <AppText>{t('privacy.lead')}</AppText>
      <GlassCard>
        {KINDS.map(([kind, icon]) => (
          <Row key={kind} top gap="md">
            <IconTile icon={icon} />
            <Column grow>
              <AppText variant="strong">{t(`privacy.${kind}.title`)}</AppText>
              <AppText color="secondary">{t(`privacy.${kind}.body`)}</AppText>
            </Column>
          </Row>
        ))}
      </GlassCard>
      <AppText color="secondary">{t('privacy.closing')}</AppText>
    </PlainPage>
  );
}
