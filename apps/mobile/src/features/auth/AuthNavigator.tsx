import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { getStackScreenOptions } from '../../ui/theme/navigation-theme';
import { useTheme } from '../../ui/theme/use-theme';
import type { AuthStackParamList } from './auth-routes';
import { CodeScreen } from './CodeScreen';
import { NewPasswordScreen } from './NewPasswordScreen';
import { PasswordScreen } from './PasswordScreen';
import { WelcomeScreen } from './WelcomeScreen';

const Stack = createNativeStackNavigator<AuthStackParamList>();

export function AuthNavigator({ expiredEmail }: { expiredEmail?: string }) {
  const { t } = useTranslation();
  const theme = useTheme();

  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        ...getStackScreenOptions(theme),
        title: t(`auth.titles.${route.name}`),
      })}
    >
      <Stack.Screen
        name="Welcome"
        component={WelcomeScreen}
        initialParams={{ expiredEmail }}
        options={{ headerShown: false }}
      />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
    </Stack.Navigator>
  );
}
