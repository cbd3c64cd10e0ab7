import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "../../src/app/App";
import { startBackend } from "./testBackend";
import { createPhone } from "./testPhone";

/**
 * Lets the calls that are under way reach the backend and come back. It outlasts the 32 ms after
 * which the tab view updates itself, since that too has to happen inside `act`.
 */
export const settle = async () => {
  for (const wait of [20, 40]) await act(() => new Promise((resolve) => setTimeout(resolve, wait)));
};

export const press = async (name: string | RegExp, role = "button") => {
  const control = await screen.findByRole(role, {
    name: typeof name === "string" ? exactly(name) : name,
  });
  await act(async () => fireEvent.press(control));
  if (role === "tab") await settle();
};

export const type = async (label: string, text: string) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

const exactly = (name: string) => new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}$`);

/** A phone over the real store and the real backend. Each `open` is a kill and a new launch. */
export const prepareNewPhone = async () => {
  const backend = await startBackend();
  const phone = createPhone(backend);
  let shown: ReturnType<typeof render> | undefined;
  const open = async () => {
    shown?.unmount();
    shown = render(<App platform={phone.platform} />);
    await settle();
  };
  /** What is on the phone's disk now. */
  const stored = () => phone.launch().workspace()!;
  return { backend, phone, open, stored };
};

/** The same, signed in. Fill `workspace` or the backend, then call `open`. */
export const prepareApp = async ({ name = "Shooter", before }: any = {}) => {
  const app = await prepareNewPhone();
  const user = await app.backend.addUser(name);
  await before?.(app.backend, user);
  return { ...app, user, workspace: (await app.phone.signIn(user.email)).workspace()! };
};
