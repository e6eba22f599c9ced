import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactNode, useEffect } from 'react';
import { SignInPage } from '@/components/sign-in/sign-in-page';
import { Screen } from '@/components/ui/screen';
import { closeScreen, type StackRoutes } from '@/services/navigation';
import { useAccountStore } from '@/stores/cloud/account-store';
import { dismissNewsOfLeaving } from '@/stores/cloud/leave-account';
import { leaveSignIn } from '@/stores/cloud/sign-in-gate';

export default function SignInScreen({ route }: NativeStackScreenProps<StackRoutes, 'SignIn'>): ReactNode {
  const isSignedIn = useAccountStore((state) => state.account !== null);
  useEffect(() => {
    if (isSignedIn) closeScreen();
  }, [isSignedIn]);
  useEffect(() => dismissNewsOfLeaving(), []);
  useEffect(() => leaveSignIn, []);
  return (
    <Screen title="Sign in" hidesUndo>
      <SignInPage reason={route.params?.reason} />
    </Screen>
  );
}
