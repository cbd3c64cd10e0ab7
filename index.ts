import "./src/theme/global.css";
import { registerRootComponent } from "expo";
import { App } from "./src/app/App";
import { headStart } from "./src/app/headStart";

headStart();
registerRootComponent(App);
