// uuid reads the global crypto object that this polyfill installs, so it is imported first.
import "react-native-get-random-values";

import { createElement } from "react";

import { registerRootComponent } from "expo";

import { App } from "./src/App";
import { createExpoDeviceServices } from "./src/platform/expo/expoDeviceServices";

const services = createExpoDeviceServices();

registerRootComponent(() => createElement(App, { services }));
