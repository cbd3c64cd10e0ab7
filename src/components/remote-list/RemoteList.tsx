import { Fragment, type ReactElement, type ReactNode } from "react";
import type { Remote } from "../../types/remote";
import { type Listed, listKey } from "../../utils/listKey";
import { EmptyLine } from "../empty-line/EmptyLine";
import { Loaded } from "../loaded/Loaded";

type Props<T> = { remote: Remote<T[]>; empty: string; children(item: T): ReactNode };

/** A list from the server, with the line that shows while it is empty. */
export const RemoteList = <T extends Listed>({
  remote,
  empty,
  children,
}: Props<T>): ReactElement => (
  <Loaded remote={remote}>
    {(items) =>
      items.length === 0 ? (
        <EmptyLine message={empty} />
      ) : (
        items.map((item) => <Fragment key={listKey(item)}>{children(item)}</Fragment>)
      )
    }
  </Loaded>
);
