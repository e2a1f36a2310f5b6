import { hasPermission, type MemberAccess } from '@domain/permissions';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ParseKeys } from 'i18next';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Typography, type IconName } from '../components';
import { theme } from '../constants/theme';
import { useAppSelector, useColors, useMember } from '../hooks';
import { BillingScreen } from '../screens/billing/BillingScreen';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { hasMoreThanSettings } from '../screens/more/menuSections';
import { MoreScreen } from '../screens/more/MoreScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { OtherPhonesSheet } from '../screens/settings/SignedInPhones';
import type { TabParamList } from '../screens/shared/params';
import { StockScreen } from '../screens/stock/StockScreen';
import { TodayScreen } from '../screens/today/TodayScreen';

interface TabDefinition {
  name: keyof TabParamList;
  labelKey: ParseKeys;
  icon: IconName;
  component: ComponentType;
}

function listTabs(member: MemberAccess): TabDefinition[] {
  const tabs: (TabDefinition | false)[] = [
    { name: 'Today', labelKey: 'today.title', icon: 'sunny-outline', component: TodayScreen },
    {
      name: 'Customers',
      labelKey: 'customers.title',
      icon: 'people-outline',
      component: CustomersScreen,
    },
    hasPermission(member, 'view_billing') && {
      name: 'Billing',
      labelKey: 'billing.title',
      icon: 'receipt-outline',
      component: BillingScreen,
    },
    hasPermission(member, 'manage_stock') && {
      name: 'Stock',
      labelKey: 'stock.title',
      icon: 'cube-outline',
      component: StockScreen,
    },
    hasMoreThanSettings(member)
      ? { name: 'More', labelKey: 'more.title', icon: 'grid-outline', component: MoreScreen }
      : {
          name: 'SettingsTab',
          labelKey: 'settings.title',
          icon: 'settings-outline',
          component: SettingsScreen,
        },
  ];
  return tabs.filter((tab) => tab !== false);
}

const Tab = createBottomTabNavigator<TabParamList>();

const HEIGHT_WITHOUT_LABEL = 44;
const MAX_LABEL_FONT_SCALE = 1.3;

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const isNewSignIn = useAppSelector(({ session }) => session.isNewSignIn);
  const insets = useSafeAreaInsets();
  // The default bar height clips Mukta, whose lines are taller than the system font's.
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  const height =
    HEIGHT_WITHOUT_LABEL + theme.typography.small.lineHeight * fontScale + insets.bottom;

  return (
    <>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: { height, paddingTop: 2 },
        }}
      >
        {listTabs(member).map(({ name, labelKey, icon, component }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(labelKey),
              tabBarAccessibilityLabel: t(labelKey),
              tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
              tabBarLabel: ({ focused, children }) => (
                <Typography
                  variant="small"
                  color={focused ? 'primary' : 'textSecondary'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                  adjustsFontSizeToFit
                >
                  {children}
                </Typography>
              ),
            }}
          />
        ))}
      </Tab.Navigator>
      {isNewSignIn && <OtherPhonesSheet />}
    </>
  );
}

interface TabIconProps {
  icon: IconName;
  isFocused: boolean;
}

export function TabIcon({ icon, isFocused }: TabIconProps): ReactElement {
  const backgroundColor = useColors().tones.primary.background;
  return (
    <View style={[styles.indicator, isFocused && { backgroundColor }]}>
      <Icon name={icon} size={22} color={isFocused ? 'primary' : 'textSecondary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 56,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
  },
});
