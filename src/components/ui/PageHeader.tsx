import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText } from '../../text';
import { space, TOUCH } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { pageStyles } from './Page';
import { Column, Row } from './Stack';

interface Props {
  title: string;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

/** The large title at the top of a tab's scrolling content. */
export const TabTitle = ({ title, children }: Props) => (
  <Row wrap spread style={styles.header}>
    <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
      {title}
    </AppText>
    <Row>{children}</Row>
  </Row>
);

export function PageHeader({ title, onBack, children }: Props & { onBack?: () => void }) {
  const { t } = useText();
  return (
    <Row gap="md" style={[pageStyles.column, styles.header]}>
      {onBack ? <IconButton icon="arrowLeft" label={t('common.back')} onPress={onBack} /> : null}
      <Column grow>
        <AppText role="heading" variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH + 2 * space.sm, paddingVertical: space.sm },
});
