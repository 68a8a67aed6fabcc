import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { DESK_MIN_WIDTH } from '../../theme';

export const useIsDesk = (): boolean => useSafeAreaFrame().width >= DESK_MIN_WIDTH;
