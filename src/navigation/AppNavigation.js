import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useCurrentMember } from '../shared/state/session';
import { useTheme } from '../shared/theme';
import { createTabNavigator } from './createTabNavigator';
import { buildLinking } from './linking';
import { createPendingLink } from './pendingLink';
import { SIGNED_OUT } from './roles';
import { selectRoutes } from './routeTable';
import { SessionEffects, SignedOutEffects } from './SessionEffects';

const Stack = createNativeStackNavigator();
const Tabs = createTabNavigator();

function TabsScreen() {
  const { tabRoutes } = selectRoutes(useCurrentMember().role);
  return (
    <Tabs.Navigator>
      {tabRoutes.map(({ name, component, tab }) => (
        <Tabs.Screen key={name} name={name} component={component} options={tab} />
      ))}
    </Tabs.Navigator>
  );
}

export function AppNavigation({ onReady }) {
  const { colors, dark } = useTheme();
  const member = useCurrentMember();
  const role = member?.role ?? SIGNED_OUT;
  const [pendingLink] = useState(createPendingLink);
  const linking = useMemo(() => buildLinking(role, pendingLink), [role, pendingLink]);
  const theme = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, ...colors } };
  return (
    <NavigationContainer linking={linking} theme={theme} onReady={onReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group navigationKey={role}>
          {member && <Stack.Screen name="Tabs" component={TabsScreen} />}
          {selectRoutes(role).stackRoutes.map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {member ? <SessionEffects pendingLink={pendingLink} /> : <SignedOutEffects />}
    </NavigationContainer>
  );
}
