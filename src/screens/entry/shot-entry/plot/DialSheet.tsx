import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet } from "../../../../components";
import { Dial } from "../../dial/Dial";
import { useFormat } from "../../../../i18n/format";
import { dialled } from "../../../../rules/shots/plot";
import type { Discipline } from "../../../../validation/basics";
import type { Position } from "../../../../validation/records/session";

type Props = { discipline: Discipline; onPlot(position: Position): void; onClose(): void };

/** Plots a shot by its numbers, for those who cannot see or touch the face. */
export const DialSheet = ({ discipline, onPlot, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const [ring, setRing] = useState(10);
  const [tenth, setTenth] = useState(0);
  const [clock, setClock] = useState(12);
  const tenths = ring * 10 + tenth;
  const add = (): void => {
    onClose();
    onPlot(dialled(discipline, tenths, clock));
  };
  return (
    <Sheet title={t("plot.byNumbers")} onClose={onClose}>
      <Dial label={t("plot.ring")} value={ring} onChange={setRing} min={1} max={10} />
      <Dial label={t("plot.tenth")} value={tenth} onChange={setTenth} min={0} max={9} />
      <Dial label={t("plot.direction")} value={clock} onChange={setClock} min={1} max={12} />
      <Button label={t("plot.add", { score: format.score(tenths, true), clock })} onPress={add} />
    </Sheet>
  );
};
