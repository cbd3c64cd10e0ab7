import type { ReactElement } from "react";
import { AppText } from "../app-text/AppText";

type Props = { message: string };

export const EmptyLine = ({ message }: Props): ReactElement => (
  <AppText className="py-6 text-center">{message}</AppText>
);
