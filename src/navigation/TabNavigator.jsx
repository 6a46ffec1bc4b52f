import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '../components/ui';
import { useStyles } from '../context/ThemeContext';
import { useUnreadCount } from '../hooks/useUnread';
import AccountScreen from '../screens/account/AccountScreen';
import DocumentsScreen from '../screens/documents/DocumentsScreen';
import HomeScreen from '../screens/home/HomeScreen';
import PayScreen from '../screens/pay/PayScreen';
import RequestsScreen from '../screens/requests/RequestsScreen';
import { RADII, SPACING } from '../theme/tokens';

const Tabs = createBottomTabNavigator();

// `kinds` are the notification kinds that the tab's badge counts.
const TABS = {
  Home: { component: HomeScreen, icon: 'home', kinds: [] },
  Requests: { component: RequestsScreen, icon: 'construct', kinds: ['repairs', 'messages'] },
  Pay: { component: PayScreen, icon: 'card', kinds: ['payments'] },
  Documents: { component: DocumentsScreen, icon: 'folder', kinds: ['documents', 'insurance'] },
  Account: { component: AccountScreen, icon: 'person', kinds: [] },
};

function TabButton({ name, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const { icon, kinds } = TABS[name];
  const unreadCount = useUnreadCount(({ kind }) => kinds.includes(kind));
  return (
    <Touchable
      role="tab"
      label={unreadCount > 0 ? `${name}, ${unreadCount} unread` : name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {isSelected ? (
          <Icon name={icon} size={22} tone="accent" />
        ) : (
          <Icon name={`${icon}-outline`} size={22} color="textSecondary" />
        )}
        <CountBadge count={unreadCount} style={styles.badge} />
      </View>
      <Text variant="tab" color={isSelected ? 'text' : 'textSecondary'} isBold={isSelected} numberOfLines={1}>
        {name}
      </Text>
    </Touchable>
  );
}

function TabBar({ state, navigation, insets }) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      {state.routes.map(({ name }, index) => (
        <TabButton
          key={name}
          name={name}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const renderTabBar = (props) => <TabBar {...props} />;

export default function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {Object.entries(TABS).map(([name, { component }]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

const createStyles = (colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3 },
  pill: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  selectedPill: { backgroundColor: colors.tones.accent.fill },
  badge: { position: 'absolute', top: -5, right: -1 },
});
