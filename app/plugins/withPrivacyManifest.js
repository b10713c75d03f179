const FUNCTIONALITY = ['AppFunctionality'];
const PERSONALIZATION = ['AppFunctionality', 'ProductPersonalization'];

/** Keep these equal to the privacy labels in docs/store-review.md. */
const COLLECTED_DATA_TYPES = [
  { name: 'EmailAddress', isLinked: true, purposes: FUNCTIONALITY },
  { name: 'UserID', isLinked: true, purposes: FUNCTIONALITY },
  { name: 'CoarseLocation', isLinked: true, purposes: PERSONALIZATION },
  { name: 'PreciseLocation', isLinked: true, purposes: FUNCTIONALITY },
  { name: 'Health', isLinked: true, purposes: PERSONALIZATION },
  { name: 'SensitiveInfo', isLinked: true, purposes: PERSONALIZATION },
  { name: 'OtherDataTypes', isLinked: true, purposes: PERSONALIZATION },
  { name: 'PhotosorVideos', isLinked: true, purposes: FUNCTIONALITY },
  { name: 'EmailsOrTextMessages', isLinked: true, purposes: FUNCTIONALITY },
  { name: 'OtherUserContent', isLinked: true, purposes: PERSONALIZATION },
  { name: 'ProductInteraction', isLinked: true, purposes: ['AppFunctionality', 'Analytics'] },
  { name: 'OtherDiagnosticData', isLinked: true, purposes: FUNCTIONALITY },
  { name: 'DeviceID', isLinked: false, purposes: ['AppFunctionality', 'Analytics'] },
  { name: 'PerformanceData', isLinked: false, purposes: ['Analytics'] },
];

/** Declares the collected data in PrivacyInfo.xcprivacy. `pod install` adds the libraries' required-reason APIs. */
module.exports = function withPrivacyManifest(config) {
  const privacyManifests = {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map(({ name, isLinked, purposes }) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
      NSPrivacyCollectedDataTypeLinked: isLinked,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: purposes.map(
        (purpose) => `NSPrivacyCollectedDataTypePurpose${purpose}`,
      ),
    })),
  };
  return { ...config, ios: { ...config.ios, privacyManifests } };
};
