import { useState } from "react";
import { useWorkspace } from "./useServices";

/** The id of the record that a form edits, or one for its new record, so that a retry adds no double. */
export const useRecordId = (existing?: string): string => {
  const { newId } = useWorkspace();
  return useState(() => existing ?? newId())[0];
};
