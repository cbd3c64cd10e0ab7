import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render } from "@testing-library/react-native";
import type { ReactElement } from "react";

const Stack = createNativeStackNavigator();

/** Shows a component on a screen that was opened from another, as most screens are. */
export const renderPart = (part: ReactElement) =>
  render(
    <NavigationContainer
      initialState={{ index: 1, routes: [{ name: "Before" }, { name: "Part" }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Before">{() => null}</Stack.Screen>
        <Stack.Screen name="Part">{() => part}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
