import { StyleSheet } from 'react-native';
import { colors, radii, space, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Column, Row } from './Stack';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
}

/** A message in the flow of a page. A red one is announced to screen readers. */
export function Strip({ text, title, tone = 'red', icon = 'circleAlert' }: Props) {
  const { text: color, fill } = tones[tone];
  const isDanger = tone === 'red';
  useAnnouncement(isDanger ? text : undefined);
  return (
    <Row
      top
      role={isDanger ? 'alert' : undefined}
      style={[
        styles.strip,
        { backgroundColor: fill, borderColor: isDanger ? colors.dangerEdge : fill },
      ]}
    >
      <Icon name={icon} color={color} />
      <Column grow>
        {title ? (
          <AppText variant="label" style={{ color }}>
            {title}
          </AppText>
        ) : null}
        <AppText style={!title && { color }}>{text}</AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { padding: space.md, borderRadius: radii.input, borderWidth: 1 },
});
