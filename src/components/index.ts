export { type Tone, AppText } from "./app-text/AppText";
export {
  type BigLibraries,
  fetchBigLibrariesSoon,
  useBigLibraries,
} from "./big-libraries/useBigLibraries";
export { AddButton } from "./button/AddButton";
export { Button } from "./button/Button";
export { MainButton } from "./button/MainButton";
export { Card } from "./card/Card";
export { CheckRow } from "./check-row/CheckRow";
export { Choice } from "./choice/Choice";
export { ConfirmButton } from "./confirm-button/ConfirmButton";
export { ConfirmDialog } from "./confirm-dialog/ConfirmDialog";
export { DateTimeField } from "./date-time-field/DateTimeField";
export { EmptyLine } from "./empty-line/EmptyLine";
export { FactList } from "./fact-list/FactList";
export { Fact } from "./fact/Fact";
export { FieldAnchor } from "./field-frame/FieldAnchor";
export { PromptLine } from "./field-frame/PromptLine";
export { FieldPair } from "./field-pair/FieldPair";
export { Flash, FlashSpot, flash, clearFlash, leaveFlashBehind } from "./flash/Flash";
export { FormScreen } from "./form-screen/FormScreen";
export { FormSheet } from "./form-sheet/FormSheet";
export { LeaveGuard } from "./leave-guard/LeaveGuard";
export { CourseGraph } from "./line-graph/CourseGraph";
export { LineGraph } from "./line-graph/LineGraph";
export { Loaded } from "./loaded/Loaded";
export { Notice } from "./notice/Notice";
export { PinnedNotice } from "./notice/PinnedNotice";
export { ReadView } from "./read-view/ReadView";
export { RemoteList } from "./remote-list/RemoteList";
export { ScoredChart } from "./scoring-choice/ScoredChart";
export { ScoringChoice } from "./scoring-choice/ScoringChoice";
export { Backdrop } from "./screen/Backdrop";
export { Screen } from "./screen/Screen";
export { BackButton } from "./screen/TitleBar";
export { Section } from "./section/Section";
export { SelectField } from "./select-field/SelectField";
export { SessionCard } from "./session-card/SessionCard";
export { Sheet } from "./sheet/Sheet";
export { ShotGroup } from "./shot-group/ShotGroup";
export { wordCentre } from "./shot-group/wordCentre";
export {
  DOUBLE_TAP_MS,
  DOUBLE_TAP_POINTS,
  BETWEEN_SHOTS_MS,
  noteTouch,
  tapCounts,
} from "./tap-area/doubleTap";
export { type TapRules, TapArea } from "./tap-area/TapArea";
export { TargetFace } from "./target-face/TargetFace";
export { TextField } from "./text-field/TextField";
export { TextTabs } from "./text-tabs/TextTabs";
export { type TreeItem, TreeMenu } from "./tree-menu/TreeMenu";
export { TrendChart } from "./trend-chart/TrendChart";
