import { type ReactElement, useMemo } from "react";
import { SignedInContext, useAccountState, useServices } from "../hooks";
import { ProfileSetup, SignIn } from "../screens";
import { Navigation, Stack } from "./Navigation";
import { SignedInApp } from "./SignedInApp";

/** Sign-in, then profile setup, then the app. Each account gets a tree and a cache of its own. */
export const AccountGate = (): ReactElement => {
  const { profile } = useAccountState();
  const workspace = useServices().workspace();
  const signedIn = useMemo(
    () => profile && workspace && { profile, workspace },
    [profile, workspace],
  );

  if (!signedIn) {
    return (
      <Navigation>
        <Stack.Screen name="SignIn" component={SignIn} />
      </Navigation>
    );
  }
  return (
    <SignedInContext key={signedIn.workspace.name} value={signedIn}>
      {signedIn.profile.unfinished ? (
        <Navigation>
          <Stack.Screen name="ProfileSetup" component={ProfileSetup} />
        </Navigation>
      ) : (
        <SignedInApp />
      )}
    </SignedInContext>
  );
};
