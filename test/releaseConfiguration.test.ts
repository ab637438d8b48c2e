import { execFileSync } from "node:child_process";

function introspectConfiguration(variant: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      encoding: "utf8",
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  const { manifest } = android.manifest;
  const blockedPermissions = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] === "remove")
    .map(({ $ }) => $["android:name"]);
  return { ios, application: manifest.application[0].$, blockedPermissions };
}

const release = introspectConfiguration("");

it.each(["INTERNET", "SYSTEM_ALERT_WINDOW", "RECORD_AUDIO"])(
  "removes Android's %s permission",
  (name) => {
    expect(release.blockedPermissions).toContain(`android.permission.${name}`);
  },
);

it("turns Android's automatic backup off", () => {
  expect(release.application["android:allowBackup"]).toBe("false");
});

it("has no microphone usage text on iOS", () => {
  expect(release.ios.infoPlist).not.toHaveProperty("NSMicrophoneUsageDescription");
});

it("has no push entitlement on iOS", () => {
  expect(release.ios.entitlements).toEqual({});
});

it("leaves a debug build the network that Metro needs", () => {
  expect(introspectConfiguration("debug").blockedPermissions).not.toContain(
    "android.permission.INTERNET",
  );
});
