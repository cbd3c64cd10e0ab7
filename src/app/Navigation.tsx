import {
  DarkTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { colors } from "../theme";
import type { Routes } from "../types/routes";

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

// A call fails at once with its reason, and is not held back until there is a connection.
const AT_ONCE = { networkMode: "always", retry: false, gcTime: Infinity } as const;

type Props = { initialState?: InitialState; children: ReactNode };

export const Navigation = ({ initialState, children }: Props): ReactElement => {
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: AT_ONCE, mutations: AT_ONCE } }),
  );
  return (
    <QueryClientProvider client={queries}>
      <NavigationContainer
        theme={theme}
        initialState={initialState}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false, animation: "none" }}>
          {children}
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
};
