import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon, Pill, Tappable } from '../components/ui';
import { useIsAdmin, useUserState } from '../hooks/contexts';
import { useText } from '../text';
import { colors, glass, radii, shadows, space, TOUCH } from '../theme';
import type { TabRoutes } from './routes';

const TABS = [
  { name: 'Cases', icon: 'clipboardList', label: 'cases.title', isAdminOnly: false },
  { name: 'Overview', icon: 'chartColumn', label: 'office.overview', isAdminOnly: true },
  { name: 'Staff', icon: 'users', label: 'staff.title', isAdminOnly: true },
  { name: 'Notifications', icon: 'bell', label: 'alerts.title', isAdminOnly: false },
  { name: 'Profile', icon: 'user', label: 'profile.title', isAdminOnly: false },
] as const;

interface Props {
  active?: string;
  /** Runs down the side, at a desk. */
  isRail?: boolean;
  onChoose: (name: keyof TabRoutes) => void;
}

export function TabBar({ active, isRail, onChoose }: Props) {
  const { t } = useText();
  const isAdmin = useIsAdmin();
  const unread = useUserState(state => state.link.unread);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.sm);
  return (
    <View role="tablist" style={isRail ? styles.rail : [styles.bar, { paddingBottom }]}>
      {TABS.filter(tab => isAdmin || !tab.isAdminOnly).map(({ name, icon, label }) => {
        const color = name === active ? 'brand' : 'secondary';
        const count = name === 'Notifications' ? unread : 0;
        return (
          <Tappable
            key={name}
            role="tab"
            aria-label={
              count > 0 ? `${t(label)}, ${t('alerts.unreadCount', { total: count })}` : undefined
            }
            aria-selected={name === active}
            onPress={() => onChoose(name)}
            style={[styles.tab, !isRail && styles.evenShare]}
          >
            <View style={[styles.capsule, name === active && styles.activeCapsule]}>
              <Icon name={icon} size={22} color={colors[color]} />
              {count > 0 ? (
                <View style={styles.count}>
                  <Pill tone="solidRed" label={count > 99 ? '99+' : String(count)} />
                </View>
              ) : null}
            </View>
            <AppText variant="pill" color={color}>
              {t(label)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: space.sm,
    paddingHorizontal: space.sm,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    backgroundColor: glass.bar,
    boxShadow: shadows.bar,
  },
  rail: { gap: space.lg },
  tab: { minHeight: TOUCH, alignItems: 'center', gap: 2, paddingHorizontal: 2 },
  evenShare: { flexGrow: 1 },
  capsule: {
    width: 50,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  activeCapsule: {
    borderWidth: 1,
    borderColor: colors.selectedEdge,
    backgroundColor: colors.selected,
  },
  count: {
    position: 'absolute',
    top: -6,
    left: 28,
    width: 72,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
});
