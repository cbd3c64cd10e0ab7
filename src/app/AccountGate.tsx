import { type ReactElement, useEffect, useMemo } from "react";
import {
  SignedInContext,
  useAccountState,
  useBringing,
  useLocalChange,
  useProfile,
  useServices,
} from "../hooks";
import { AccountDeleted, BringThem, ProfileSetup, SignIn } from "../screens";
import { Navigation, Stack } from "./Navigation";
import { SignedInApp } from "./SignedInApp";

const OpenAccount = (): ReactElement => {
  const { unfinished } = useProfile();
  const { account } = useServices();
  const change = useLocalChange();
  const offerOpen = useAccountState().offer !== "settled";
  const bringing = useBringing();
  const offering = useMemo(() => offerOpen && bringing.hasSources(), [bringing, offerOpen]);
  // So that later launches need not look again.
  useEffect(() => {
    if (offerOpen && !offering) change(() => account.state.update({ offer: "settled" }));
  }, [account, change, offerOpen, offering]);
  if (!unfinished && !offering) return <SignedInApp />;
  return (
    <Navigation>
      {unfinished ? (
        <Stack.Screen name="ProfileSetup" component={ProfileSetup} />
      ) : (
        <Stack.Screen name="BringThem" component={BringThem} />
      )}
    </Navigation>
  );
};

/** Sign-in, profile setup, Bring them, then the app. Each account gets a tree and a cache of its own. */
export const AccountGate = (): ReactElement => {
  const { profile } = useAccountState();
  const workspace = useServices().workspace();
  const signedIn = useMemo(
    () => profile && workspace && { profile, workspace },
    [profile, workspace],
  );

  if (signedIn) {
    return (
      <SignedInContext key={signedIn.workspace.name} value={signedIn}>
        <OpenAccount />
      </SignedInContext>
    );
  }
  return (
    <Navigation>
      {profile ? (
        <Stack.Screen
          name="AccountDeleted"
          component={AccountDeleted}
          initialParams={{ userId: profile.id }}
        />
      ) : (
        <Stack.Screen name="SignIn" component={SignIn} />
      )}
    </Navigation>
  );
};
