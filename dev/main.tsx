import { App } from "../src/App";
import { loadSample } from "./sample/loadSample";
import { createPreviewServices } from "./standIns/previewServices";
import { applyScenario } from "./standIns/scenarios";
import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  const sampleName = parameters.get("sample");
  const services = await createPreviewServices({
    // A sample is built again on each load, and never replaces what was entered in the preview.
    isPersistent: sampleName === null,
    arePermissionsDenied: parameters.get("permissions") === "denied",
  });
  if (sampleName !== null) await loadSample(services, sampleName, parameters.get("color"));
  const device = applyScenario(services, parameters.get("scenario"));
  registerRootComponent(() => <App services={device} />);
}

startPreview().catch((error) => {
  document.body.textContent = String(error);
});
