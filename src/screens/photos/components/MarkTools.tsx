import { ScrollView, StyleSheet, View } from 'react-native';
import { MARK_INK } from '../../../../domain/marks';
import { MARK_COLORS } from '../../../../domain/schemas/photo';
import { Button, ChoiceCards, Row, Tappable } from '../../../components/ui';
import { useText } from '../../../text';
import { colors, radii, space, TOUCH } from '../../../theme';
import type { MarkEditor } from '../useMarkEditor';

const TOOLS = [
  { value: 'circle', icon: 'circle' },
  { value: 'arrow', icon: 'arrowUpRight' },
  { value: 'text', icon: 'text' },
  { value: 'move', icon: 'hand' },
] as const;

export function MarkTools({ editor, onCaption }: { editor: MarkEditor; onCaption: () => void }) {
  const { t } = useText();
  return (
    <ScrollView style={styles.tools} contentContainerStyle={styles.content}>
      <ChoiceCards
        label={t('photos.tool')}
        value={editor.tool}
        choices={TOOLS.map(tool => ({ ...tool, label: t(`photos.tools.${tool.value}`) }))}
        onChange={editor.chooseTool}
      />
      <Row wrap spread gap="xs">
        <Row gap="xs" role="radiogroup" aria-label={t('photos.colour')}>
          {MARK_COLORS.map(color => (
            <Tappable
              key={color}
              role="radio"
              aria-label={t(`photos.colours.${color}`)}
              aria-checked={color === editor.color}
              onPress={() => editor.chooseColor(color)}
              style={[styles.ring, color === editor.color && styles.chosen]}
            >
              <View style={[styles.swatch, { backgroundColor: MARK_INK[color] }]} />
            </Tappable>
          ))}
        </Row>
        <Button variant="link" icon="pencil" label={t('fields.caption')} onPress={onCaption} />
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With very large text the tools scroll, rather than squeeze the photo out.
  tools: { maxHeight: 140, flexGrow: 0 },
  content: { gap: space.sm },
  ring: {
    width: TOUCH,
    height: TOUCH,
    padding: 5,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.brand },
  swatch: { flex: 1, borderRadius: radii.full, borderWidth: 1, borderColor: colors.fieldEdge },
});
