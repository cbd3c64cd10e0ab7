import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Fact, Loaded, ReadView, Screen } from "../../../components";
import { useReview } from "../hooks/useReview";
import type { ScreenProps } from "../../../types/routes";

export const AthleteSession = ({
  navigation,
  route,
}: ScreenProps<"AthleteSession">): ReactElement => {
  const { t } = useTranslation();
  const review = useReview(route.params.sessionId);
  const session = review.data?.session;
  return (
    <Screen
      title={t(session ? `sessionName.${session.discipline}.${session.type}` : "coaching.session")}
      foot={
        review.data && (
          <Button
            label={t(review.own ? "coaching.edit" : "coaching.write")}
            onPress={() => navigation.navigate("VerdictEditor", route.params)}
            className="flex-1"
          />
        )
      }
    >
      {review.data && <Fact label={t("role.athlete")} value={review.data.athleteName} />}
      <Loaded remote={review}>
        {(loaded) => (
          <ReadView
            session={loaded.session}
            read={loaded.session.read}
            verdicts={loaded.verdicts}
          />
        )}
      </Loaded>
    </Screen>
  );
};
