import type { ReactElement } from "react";
import type { ScreenProps } from "../../../types/routes";
import { ChargeForm } from "./ChargeForm";
import { FeeEditor } from "./FeeEditor";

export const FeeForm = ({ route: { params } }: ScreenProps<"FeeForm">): ReactElement =>
  params.feeId ? <FeeEditor id={params.feeId} /> : <ChargeForm />;
