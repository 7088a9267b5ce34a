import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { StatusBar } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { useSession } from '../context/SessionContext';
import { WorkspaceProvider } from '../context/WorkspaceContext';
import { useActionReminders } from '../hooks/useActionReminders';
import { EmailLinkHandler } from './EmailLinkHandler';
import { OnboardingStack } from './OnboardingStack';
import { SignedOutStack } from './SignedOutStack';
import { WorkspaceStack } from './WorkspaceStack';

/** Stays mounted while signed out, so that signing out cancels the reminders. */
function ReminderScheduler() {
  useActionReminders();
  return null;
}

function SessionStack({ user, workspace }) {
  if (!user) {
    return <SignedOutStack />;
  }
  if (!workspace) {
    return <OnboardingStack />;
  }
  return (
    <WorkspaceProvider workspace={workspace}>
      <WorkspaceStack />
    </WorkspaceProvider>
  );
}

export function NavigationRoot() {
  const { user, workspace } = useSession();
  const { colors, isDark } = useAppearance();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        background: colors.page,
        card: colors.card,
        border: colors.border,
      },
    }),
    [colors, isDark],
  );

  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {/* The key discards the open screens when the user or the workspace changes. */}
      <NavigationContainer key={`${user?.id}/${workspace?.id}`} theme={theme}>
        <SessionStack user={user} workspace={workspace} />
      </NavigationContainer>
      <EmailLinkHandler />
      <ReminderScheduler />
    </>
  );
}
