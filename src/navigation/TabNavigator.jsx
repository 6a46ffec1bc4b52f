import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { t } from '../../functions/domain/translation';
import { CountBadge, Icon, Text, Touchable } from '../components/ui';
import { withLanguageUpdates } from '../components/withLanguageUpdates';
import { useStyles } from '../context/AppearanceContext';
import { useUnreadCount } from '../hooks/useUnread';
import AccountTab from '../screens/account/AccountTab';
import DocumentsTab from '../screens/documents/DocumentsTab';
import HomeTab from '../screens/home/HomeTab';
import PayTab from '../screens/pay/PayTab';
import RequestsTab from '../screens/requests/RequestsTab';
import { RADII, SPACING } from '../theme/tokens';
import { createScreenComponent } from './createScreenComponent';
import { HomeNameScope } from './HomeNameScope';

const Tabs = createBottomTabNavigator();

const renderHomeLayout = ({ children }) => <HomeNameScope>{children}</HomeNameScope>;

// `kinds` are the notification kinds that the tab's badge counts.
const TABS = {
  Home: {
    component: createScreenComponent(() => HomeTab),
    getLabel: () => t('Home', { context: 'tab' }),
    icon: 'home',
    kinds: [],
  },
  Requests: {
    component: createScreenComponent(() => RequestsTab),
    getLabel: () => t('Requests', { context: 'tab' }),
    icon: 'construct',
    kinds: ['repairs', 'messages'],
    layout: renderHomeLayout,
  },
  Pay: {
    component: createScreenComponent(() => PayTab),
    getLabel: () => t('Pay', { context: 'tab' }),
    icon: 'card',
    kinds: ['payments'],
    layout: renderHomeLayout,
  },
  Documents: {
    component: createScreenComponent(() => DocumentsTab),
    getLabel: () => t('Documents', { context: 'tab' }),
    icon: 'folder',
    kinds: ['documents', 'insurance'],
    layout: renderHomeLayout,
  },
  Account: {
    component: createScreenComponent(() => AccountTab),
    getLabel: () => t('Account', { context: 'tab' }),
    icon: 'person',
    kinds: [],
  },
};

function TabButton({ name, isSelected, onPress }) {
  const styles = useStyles(buildStyles);
  const { icon, kinds, getLabel } = TABS[name];
  const label = getLabel();
  const unreadCount = useUnreadCount(({ kind }) => kinds.includes(kind));
  return (
    <Touchable
      role="tab"
      label={unreadCount > 0 ? t('{{label}}, {{count}} unread', { label, count: unreadCount }) : label}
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
      <View style={styles.label}>
        <Text
          variant="tab"
          color={isSelected ? 'text' : 'textSecondary'}
          isBold={isSelected}
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const TabBar = withLanguageUpdates(function TabBar({ state, navigation, insets }) {
  const styles = useStyles(buildStyles);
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
});

const renderTabBar = (props) => <TabBar {...props} />;

export default function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {Object.entries(TABS).map(([name, { component, layout }]) => (
        <Tabs.Screen key={name} name={name} component={component} layout={layout} />
      ))}
    </Tabs.Navigator>
  );
}

const buildStyles = (colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3 },
  // At 320 points, "Documentos" is wider than its tab.
  label: { alignSelf: 'stretch', alignItems: 'center', marginHorizontal: -6 },
  pill: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  selectedPill: { backgroundColor: colors.tones.accent.fill },
  badge: { position: 'absolute', top: -5, right: -1 },
});
