import {
  DarkTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { fetchBigLibrariesSoon, leaveFlashBehind } from "../components";
import { colors } from "../theme";
import type { Routes } from "../types/routes";
import { Queries } from "./Queries";

// On by default on phones. In a browser it takes hidden tabs out of the page and the focus order.
if (Platform.OS === "web") enableScreens();

export const Stack = createNativeStackNavigator<Routes>();

const theme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.ground,
    card: colors.ground,
    primary: colors.phosphor,
  },
};

type Props = { initialState?: InitialState; children: ReactNode };

export const Navigation = ({ initialState, children }: Props): ReactElement => (
  <Queries>
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      onReady={fetchBigLibrariesSoon}
      onStateChange={leaveFlashBehind}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: "none" }}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  </Queries>
);
