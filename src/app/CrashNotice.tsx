import { Component, type ReactNode } from "react";
import { View } from "react-native";
import { Notice } from "../components";
import { wordError } from "../hooks";
import { i18n } from "../i18n";

type Props = { children: ReactNode };
type State = { error: Error | null };

/** Says why the app cannot go on, such as blocked storage, in place of a blank screen. */
export class CrashNotice extends Component<Props, State> {
  state: State = { error: null };

  static getDerivedStateFromError = (error: Error): State => ({ error });

  render(): ReactNode {
    if (!this.state.error) return this.props.children;
    const retry = { label: i18n.t("common.retry"), onPress: () => this.setState({ error: null }) };
    return (
      <View className="flex-1 justify-center p-4">
        <Notice message={wordError(i18n.t, this.state.error)} action={retry} />
      </View>
    );
  }
}
