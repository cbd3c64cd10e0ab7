import { type ReactElement, useContext, useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { type Pin, ScreenContext } from "../screen/ScreenContext";
import { Notice } from "./Notice";

type Props = Omit<Pin, "message"> & { message: string | undefined };

/** A failure that shows above the screen's foot, however far that is scrolled. In a sheet it shows in place. */
export const PinnedNotice = ({ message, retry }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const screen = useContext(ScreenContext);
  useLayoutEffect(
    () => (message ? screen?.pin({ message, retry }) : undefined),
    [screen, message, retry],
  );
  return screen ? null : (
    <Notice message={message} action={retry && { label: t("common.retry"), onPress: retry }} />
  );
};
