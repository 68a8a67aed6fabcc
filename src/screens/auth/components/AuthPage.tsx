import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LANGUAGE_NAMES } from '../../../../locales';
import { AppText, Chip, Column, GlassCard, Page, PageScroll, Row } from '../../../components/ui';
import { useRuntime } from '../../../hooks/contexts';
import { useText } from '../../../text';
import { space } from '../../../theme';

interface Props {
  emblem: ReactNode;
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
}

export function AuthPage({ emblem, title, subtitle, footer, children }: Props) {
  const { chooseLanguage } = useRuntime();
  const other = useText().language === 'en' ? 'zh-HK' : 'en';
  return (
    <Page backdrop="signIn">
      <PageScroll contentContainerStyle={styles.page}>
        <Row style={styles.corner}>
          <Chip icon="globe" label={LANGUAGE_NAMES[other]} onPress={() => chooseLanguage(other)} />
        </Row>
        <Column gap="xl" style={styles.middle}>
          <Column gap="sm" style={styles.centered}>
            {emblem}
            <AppText centered role="heading" variant="hero">
              {title}
            </AppText>
            <AppText centered color="secondary">
              {subtitle}
            </AppText>
          </Column>
          <GlassCard style={styles.card}>{children}</GlassCard>
        </Column>
        {footer}
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, maxWidth: 460 },
  corner: { justifyContent: 'flex-end', paddingTop: space.sm },
  middle: { flexGrow: 1, justifyContent: 'center' },
  centered: { alignItems: 'center' },
  card: { gap: space.lg, padding: space.xxl },
});
