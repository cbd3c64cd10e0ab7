import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet } from "../../../../components";
import { useFormat } from "../../../../i18n/format";
import { bearingOfHour } from "../../../../rules/shots/bearing";
import type { ShotInput } from "../../../../rules/shots/shotChanges";
import { Dial } from "../../dial/Dial";

type Props = { decimal: boolean; onAdd(shot: ShotInput): void; onClose(): void };

/** Plots a shot by its numbers, for those who cannot see or touch the face. */
export const DialSheet = ({ decimal, onAdd, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const [ring, setRing] = useState(10);
  const [tenth, setTenth] = useState(0);
  const [clock, setClock] = useState(12);
  const [inner, setInner] = useState(false);
  const score = { tenths: ring * 10 + tenth, innerTen: inner && ring === 10 };
  const add = (): void => {
    onClose();
    onAdd({ ...score, source: "plot", bearing: bearingOfHour(clock) });
  };
  return (
    <Sheet title={t("plot.byNumbers")} onClose={onClose}>
      <Dial label={t("plot.ring")} value={ring} onChange={setRing} min={1} max={10} />
      {decimal ? (
        <Dial label={t("plot.tenth")} value={tenth} onChange={setTenth} min={0} max={9} />
      ) : (
        <Button
          label={t("keypad.innerTen")}
          on={score.innerTen}
          disabled={ring < 10}
          onPress={() => setInner(!inner)}
        />
      )}
      <Dial label={t("plot.direction")} value={clock} onChange={setClock} min={1} max={12} />
      <Button
        label={t("plot.add", { score: format.bareShot(score, decimal), clock })}
        onPress={add}
      />
    </Sheet>
  );
};
