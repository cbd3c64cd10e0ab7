import type { ParseKeys } from "i18next";
import type { ComponentProps, ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSolo } from "../hooks";
import { NeedsAccount } from "../screens";

/** The same screen for a signed-in user, and a request to sign in for one with no account. */
export const needingAccount = <Props extends object>(
  getScreen: () => ComponentType<Props>,
  title: ParseKeys,
  feature: ComponentProps<typeof NeedsAccount>["feature"],
): (() => ComponentType<Props>) => {
  const Guarded = (props: Props): ReactElement => {
    const { t } = useTranslation();
    const Screen = getScreen();
    return useSolo() ? <NeedsAccount title={t(title)} feature={feature} /> : <Screen {...props} />;
  };
  return () => Guarded;
};
