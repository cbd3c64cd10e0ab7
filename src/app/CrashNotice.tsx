import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Notice } from "../components";
import { wordError } from "../hooks";
import { deviceLanguage } from "../services/device/deviceLanguage";
import { Words } from "./Words";

type Props = { children: ReactNode };
type State = { error: Error | null };

const Reason = ({ error, onRetry }: { error: Error; onRetry(): void }): ReactElement => {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center p-4">
      <Notice
        message={wordError(t, error)}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
    </View>
  );
};

/**
 * Says why the app cannot go on, in place of a blank screen. It speaks the phone's language, since
 * the cause may be the storage that holds the user's choice.
 */
export class CrashNotice extends Component<Props, State> {
  state: State = { error: null };

  static getDerivedStateFromError = (error: Error): State => ({ error });

  render(): ReactNode {
    if (!this.state.error) return this.props.children;
    return (
      <Words language={deviceLanguage()}>
        <Reason error={this.state.error} onRetry={() => this.setState({ error: null })} />
      </Words>
    );
  }
}
