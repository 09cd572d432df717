import { registerRootComponent } from "expo";

import { createDeviceServices } from "@/services/createDeviceServices";
import { App } from "@/shell/App";
import { createAppRuntime } from "@/store/appRuntime";

const runtime = createAppRuntime(createDeviceServices());

registerRootComponent(() => <App runtime={runtime} />);
