import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { guardScreen } from '../components/CrashBoundary';
import { useDevice, useIsAdmin } from '../hooks/contexts';
import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen';
import { CaseScreen } from '../screens/caseDetail/CaseScreen';
import { EditCaseScreen, NewCaseScreen } from '../screens/cases/CaseFormScreens';
import { ImportScreen } from '../screens/import/ImportScreen';
import { ItemEditorScreen } from '../screens/items/ItemEditorScreen';
import { MarkPhotoScreen } from '../screens/photos/MarkPhotoScreen';
import { NewPhotoScreen } from '../screens/photos/NewPhotoScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { PrivacyScreen } from '../screens/profile/PrivacyScreen';
import { CompanyScreen } from '../screens/report/CompanyScreen';
import { FindingsScreen } from '../screens/report/FindingsScreen';
import { SignOffScreen } from '../screens/report/SignOffScreen';
import { EditStaffScreen } from '../screens/staff/EditStaffScreen';
import { NewStaffScreen } from '../screens/staff/NewStaffScreen';
import { colors } from '../theme';
import { DeskLayout } from './DeskLayout';
import { linksFor } from './links';
import { useGoTo, type StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.pageFoot } };

/** Mounted once the navigator is ready, so that a tap which launched the app is not lost. */
function OpenTappedAlerts() {
  const { push } = useDevice();
  const goTo = useGoTo();
  useEffect(
    () =>
      push.onMessage(({ caseId }) =>
        caseId ? goTo.screen('Case', { caseId }) : goTo.tab('Notifications'),
      ),
    [push, goTo],
  );
  return null;
}

export function SignedInNavigator() {
  const { build } = useDevice();
  const isAdmin = useIsAdmin();
  const links = useMemo(() => linksFor(build), [build]);
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={THEME}
      linking={links}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={guardScreen}
        layout={({ state, children }) => <DeskLayout state={state}>{children}</DeskLayout>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Case" component={CaseScreen} />
        <Stack.Screen name="Findings" component={FindingsScreen} />
        <Stack.Screen name="Password" component={ChangePasswordScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen
          name="Photo"
          component={PhotoViewerScreen}
          options={{ gestureEnabled: false }}
        />
        {isAdmin ? (
          <Stack.Group>
            <Stack.Screen name="NewCase" component={NewCaseScreen} />
            <Stack.Screen name="EditCase" component={EditCaseScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="NewStaff" component={NewStaffScreen} />
            <Stack.Screen name="EditStaff" component={EditStaffScreen} />
            <Stack.Screen name="Company" component={CompanyScreen} />
          </Stack.Group>
        ) : (
          // A stroke that starts near the edge must draw, not swipe back.
          <Stack.Group screenOptions={{ gestureEnabled: false }}>
            <Stack.Screen
              name="Item"
              component={ItemEditorScreen}
              options={{ gestureEnabled: true }}
            />
            <Stack.Screen name="NewPhoto" component={NewPhotoScreen} />
            <Stack.Screen name="MarkPhoto" component={MarkPhotoScreen} />
            <Stack.Screen name="SignOff" component={SignOffScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
      {isReady ? <OpenTappedAlerts /> : null}
    </NavigationContainer>
  );
}
