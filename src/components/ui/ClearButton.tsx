import { useText } from '../../text';
import { IconButton } from './IconButton';

export function ClearButton({ onPress }: { onPress: () => void }) {
  const { t } = useText();
  return <IconButton icon="x" variant="plain" label={t('common.clear')} onPress={onPress} />;
}
