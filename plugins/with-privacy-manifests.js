const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { default: plist } = require('@expo/plist');
const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const FILE_NAME = 'PrivacyInfo.xcprivacy';

// Apple's codes for the reasons that it accepts.
const OWN_DEFAULTS = 'CA92.1';
const APP_GROUP_DEFAULTS = '1C8F.1';
const OWN_FILES = 'C617.1';
const ELAPSED_TIME = '35F9.1';

const WITH_REACT_NATIVE = {
  UserDefaults: [OWN_DEFAULTS, APP_GROUP_DEFAULTS],
  FileTimestamp: [OWN_FILES],
  SystemBootTime: [ELAPSED_TIME],
};

/** By the target names that expo-sharing and expo-widgets give. Neither brings a manifest. */
const EXTENSIONS = {
  'expo-sharing-extension': { UserDefaults: [APP_GROUP_DEFAULTS], FileTimestamp: [OWN_FILES] },
  ExpoWidgetsTarget: WITH_REACT_NATIVE,
};

/** What the server keeps, in Apple's terms. What it only reads, such as a photo, doesn't count. */
const KEPT_ON_THE_SERVER = [
  'EmailAddress',
  'UserID',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'PurchaseHistory',
  'OtherUsageData',
];

const manifestOf = (reasonsByApi, collected = []) => ({
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(reasonsByApi).map(([api, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: collected.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
});

/** A resource goes to the app itself unless its target has a phase of just this name. */
function ensureResourcesPhase(project, targetUuid, target) {
  const phases = project.hash.project.objects.PBXResourcesBuildPhase;
  const own = target.buildPhases.find(({ value }) => value in phases);
  if (own) own.comment = phases[`${own.value}_comment`] = 'Resources';
  else project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
}

/** Mods run in reverse order, so list this before the plugins that make the extensions. */
module.exports = (config) => {
  // `pod install` adds the reasons of the libraries that have a manifest, to the app's alone.
  config.ios.privacyManifests = manifestOf(WITH_REACT_NATIVE, KEPT_ON_THE_SERVER);
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    for (const [name, reasonsByApi] of Object.entries(EXTENSIONS)) {
      const file = path.join(mod.modRequest.platformProjectRoot, name, FILE_NAME);
      writeFileSync(file, plist.build(manifestOf(reasonsByApi)));
      const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, name);
      ensureResourcesPhase(project, targetUuid, target);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: FILE_NAME,
        groupName: name,
        isBuildFile: true,
        project,
        targetUuid,
      });
    }
    return mod;
  });
};
