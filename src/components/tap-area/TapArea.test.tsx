import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { renderPart } from "../../../testing/drivers/renderPart";
import { noteTouch } from "./doubleTap";
import { TapArea } from "./TapArea";

let clock = 0;

const Controls = ({ acted }) => {
  const [running, setRunning] = useState(false);
  const control = (name, rules = {}) => (
    <TapArea role="button" aria-label={name} onPress={() => acted.push(name)} {...rules} />
  );
  return (
    <>
      {control("Cancel")}
      {control("Undo")}
      {control("8", { group: "keys" })}
      {control("9", { group: "keys" })}
      {control("Miss", { restMs: 300 })}
      {control(running ? "Pause" : "Start", {
        onPress: () => {
          acted.push(running ? "Pause" : "Start");
          setRunning(!running);
        },
      })}
    </>
  );
};

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const touch = (name, after, pageX) => {
  noteTouch({ nativeEvent: { timestamp: (clock += after), pageX, pageY: 0 } } as any);
  press(name);
};

test.each([
  ["Cancel", "9", 499, 23, 1],
  ["Cancel", "9", 500, 0, 2],
  ["Cancel", "9", 100, 24, 2],
  ["Start", "Pause", 200, 0, 1],
  ["9", "9", 50, 0, 2],
  ["9", "8", 50, 10, 2],
  ["Undo", "Undo", 150, 0, 2],
  ["Miss", "Miss", 299, 0, 1],
  ["Miss", "Miss", 300, 0, 2],
])("%s and then %s, %i ms and %i pt apart, act %i times", (first, second, ms, points, times) => {
  const acted = [];
  renderPart(<Controls acted={acted} />);
  touch(first, 1000, 0);
  touch(second, ms, points);
  expect(acted).toEqual([first, second].slice(0, times));
});

test("a press without a touch always counts", () => {
  const acted = [];
  renderPart(<Controls acted={acted} />);
  touch("Cancel", 1000, 0);
  press("9");
  expect(acted).toEqual(["Cancel", "9"]);
});
