import { memo, type ReactElement, useState } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { CheckRow, FieldAnchor, Loaded, Notice, Section } from "../../../components";
import { useField, useRemote } from "../../../hooks";
import type { Api } from "../../../services/api/api";
import type { ClubMember } from "../../../validation/contract/clubs";
import { PAGE_SIZE } from "../../../validation/contract/wire";
import type { chargeFormSchema } from "../../../validation/forms/rangeForms";

type Props = {
  control: Control<z.input<typeof chargeFormSchema>, unknown, z.output<typeof chargeFormSchema>>;
};

/** Every page, since "All members" must leave nobody out. */
const membersFrom = async (api: Api, offset = 0): Promise<ClubMember[]> => {
  const { items, next } = await api.listMembers({ query: { offset } });
  return next === null ? items : [...items, ...(await membersFrom(api, next))];
};

/** Typing in the fields above does not redraw a large club's list. */
export const MemberChoice = memo(({ control }: Props): ReactElement => {
  const { t } = useTranslation();
  const members = useRemote(["everyMember"], membersFrom);
  const { value, onChange, error, anchor } = useField(control, "userIds");
  const chosen = new Set(value);
  const [shown, setShown] = useState(PAGE_SIZE);
  const more = members.data?.[shown] && ((): void => setShown(shown + PAGE_SIZE));
  return (
    <FieldAnchor anchor={anchor}>
      <Section title={t("members.title")}>
        <Notice message={error} />
        <Loaded remote={{ ...members, more }}>
          {(list) => {
            // Each change starts from the list, and so drops anyone who has left meanwhile.
            const ids = list.map(({ userId }) => userId);
            const all = ids.every((id) => chosen.has(id));
            return (
              <>
                <CheckRow
                  label={t("fees.club")}
                  checked={all}
                  onPress={() => onChange(all ? [] : ids)}
                />
                {list.slice(0, shown).map(({ userId, name }) => (
                  <CheckRow
                    key={userId}
                    label={name}
                    checked={chosen.has(userId)}
                    onPress={() => onChange(ids.filter((id) => chosen.has(id) !== (id === userId)))}
                  />
                ))}
              </>
            );
          }}
        </Loaded>
      </Section>
    </FieldAnchor>
  );
});
