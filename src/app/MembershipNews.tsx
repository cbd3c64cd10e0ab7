import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Notice } from "../components";
import { useProfile } from "../hooks";

type Props = {
  /** The Club tab shows the user's club and role by itself. */
  onClubTab: boolean;
};

/** Says why tabs and actions have come or gone, when an admin changes the user's membership. */
export const MembershipNews = ({ onClubTab }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const profile = useProfile();
  const [known, setKnown] = useState(profile);
  if (known !== profile && (onClubTab || !known.club)) setKnown(profile);
  const left = known.clubId !== profile.clubId;
  if (!known.club || (!left && known.role === profile.role)) return null;
  return (
    <View className="px-4 pb-2">
      <Notice
        tone="caution"
        message={
          left
            ? t("club.noLongerIn", { club: known.club.name })
            : t("club.newRole", { role: t(`role.${profile.role}`) })
        }
        action={{ label: t("common.close"), onPress: () => setKnown(profile) }}
      />
    </View>
  );
};
