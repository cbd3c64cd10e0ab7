import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "../app-text/AppText";
import { Section } from "../section/Section";

type Props = { title: string; sentences: string[]; plain?: boolean };

const BULLET = ">";

/** A section of sentences, each with a bullet unless they are `plain`. Without any, it is left out. */
export const Sentences = ({ title, sentences, plain }: Props): ReactElement | null =>
  sentences.length === 0 ? null : (
    <Section title={title}>
      {sentences.map((sentence) => (
        <View key={sentence} className="flex-row gap-2">
          {!plain && <AppText aria-hidden>{BULLET}</AppText>}
          <AppText className="flex-1">{sentence}</AppText>
        </View>
      ))}
    </Section>
  );
