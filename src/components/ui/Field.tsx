import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Column, Row } from './Stack';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string;
}

/** A label above a control, and its hint or error below. */
export function Labelled({
  label,
  required,
  hint,
  error,
  capitals,
  children,
}: FieldProps & { capitals?: boolean; children: ReactNode }) {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Row gap="xs">
        <AppText variant={capitals ? 'pill' : 'label'} style={capitals && styles.capitals}>
          {label}
        </AppText>
        {required ? (
          <AppText aria-hidden variant="label" color="danger">
            *
          </AppText>
        ) : null}
      </Row>
      {children}
      {error || hint ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="meta"
          color={error ? 'danger' : 'secondary'}
        >
          {error ?? hint}
        </AppText>
      ) : null}
    </Column>
  );
}

interface Props extends FieldProps {
  /** A field with a leading icon has a capital label, as on the sign-in card. */
  icon?: IconName;
  focused?: boolean;
  children: ReactNode;
}

/** A labelled, outlined frame for any kind of input. */
export const Field = ({ icon, focused, children, ...field }: Props) => (
  <Labelled {...field} capitals={icon !== undefined}>
    <View
      style={[
        styles.frame,
        icon && styles.withIcon,
        focused && styles.focused,
        field.error !== undefined && styles.faulty,
      ]}
    >
      {icon ? <Icon name={icon} color={colors.secondary} /> : null}
      {children}
    </View>
  </Labelled>
);

const styles = StyleSheet.create({
  capitals: { textTransform: 'uppercase', letterSpacing: 0.6, color: colors.secondary },
  frame: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.field,
  },
  withIcon: { paddingLeft: space.md },
  focused: {
    borderColor: colors.brand,
    backgroundColor: colors.white,
    boxShadow: `0px 0px 0px 2px ${colors.selectedEdge}`,
  },
  faulty: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
});
