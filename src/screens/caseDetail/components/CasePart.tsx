import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Column, Hairline, Row, type IconName } from '../../../components/ui';
import type { WorkingCase } from '../../../sync/replay';
import { TOUCH } from '../../../theme';

export interface PartProps extends WorkingCase {
  today: string;
  /** Whether this user may add site work now. */
  canEdit: boolean;
}

interface Props {
  title: string;
  count?: string;
  tag?: ReactNode;
  action?: false | { label: string; icon: IconName; onPress: () => void };
  /** Shown in place of content when there is none. */
  emptyText?: false | string;
  children?: ReactNode;
}

/** A full-width section of Case detail, with its action on its heading. */
export const CasePart = ({ title, count, tag, action, emptyText, children }: Props) => (
  <Column gap="xs">
    <Hairline />
    <Row wrap spread style={styles.heading}>
      <Row wrap>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {count ? (
          <AppText variant="meta" color="secondary">
            {count}
          </AppText>
        ) : null}
        {tag}
      </Row>
      {action ? <Button variant="link" {...action} /> : null}
    </Row>
    <Column gap="sm">
      {emptyText ? <AppText color="secondary">{emptyText}</AppText> : null}
      {children}
    </Column>
  </Column>
);

const styles = StyleSheet.create({ heading: { minHeight: TOUCH, rowGap: 0 } });
