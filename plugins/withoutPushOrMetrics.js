const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require("expo/config-plugins");

const TRANSPORT = "com.google.android.datatransport.runtime";

const UNWANTED = {
  // ML Kit uploads usage metrics through these. Without them it has no backend and no scheduler.
  service: [
    `${TRANSPORT}.backends.TransportBackendDiscovery`,
    `${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [`${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
  // With this, expo-camera has Play services download a barcode scanner at install.
  "meta-data": ["com.google.mlkit.vision.DEPENDENCIES"],
};

const withoutMetrics = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [tag, names] of Object.entries(UNWANTED)) {
      application[tag] = [
        ...(application[tag] ?? []).filter(({ $ }) => !names.includes($["android:name"])),
        ...names.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
      ];
    }
    return mod;
  });

// expo-notifications always adds the push entitlement, and reminders are local.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

/** List it first in app.json: the first plugin has the last word. */
module.exports = (config) => withoutPush(withoutMetrics(config));
