import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Remote } from "../../types/remote";
import { Button } from "../button/Button";
import { EmptyLine } from "../empty-line/EmptyLine";
import { PinnedNotice } from "../notice/PinnedNotice";

type Props<T> = { remote: Remote<T>; children(data: T): ReactNode };

/** Server data with its loading line, its error with Retry, and a button for the next page. */
export const Loaded = <T,>({
  remote: { data, error, denied, retry, more, loadingMore },
  children,
}: Props<T>): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <PinnedNotice message={error} retry={denied ? undefined : retry} />
      {data === undefined ? !error && <EmptyLine message={t("common.loading")} /> : children(data)}
      {more && <Button label={t("common.more")} busy={loadingMore} onPress={more} />}
    </>
  );
};
