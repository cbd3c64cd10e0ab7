import { spelling } from "../../src/rules/range/spelling";
import type { GunInput } from "../../src/validation/contract/guns";
import type { Seen } from "../../src/validation/contract/seen";
import type { Db, Tables } from "../db/tables";
import { Refusal } from "../http/refusal";
import { mergeSave } from "../http/seen";
import { findGun } from "./findGun";

export const saveGun = async (
  transaction: Db,
  clubId: string,
  id: string,
  save: GunInput & { seen?: Seen<GunInput> },
): Promise<Tables["guns"]> => {
  const guns = await transaction
    .selectFrom("guns")
    .selectAll()
    .where("clubId", "=", clubId)
    .execute();
  const held = guns.find((gun) => gun.id === id);
  const input = mergeSave(held, save);
  const serial = spelling(input.serial);
  const twins = guns.filter((gun) => spelling(gun.serial) === serial);
  // Guns that are stored with the same serial number can each keep it.
  if (twins[0] && !twins.some((gun) => gun === held))
    throw new Refusal("serialTaken", { label: twins[0].label });
  await transaction
    .insertInto("guns")
    .values({ ...input, id, clubId })
    .onConflict((conflict) =>
      conflict.column("id").doUpdateSet(input).where("guns.clubId", "=", clubId),
    )
    .execute();
  return findGun(transaction, clubId, id);
};
