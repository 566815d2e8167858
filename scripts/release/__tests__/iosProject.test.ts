import { checkInfoPlist, checkPrivacyManifest } from '../iosProject';

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyCollectedDataTypes: [],
};

it.each(['NSMicrophoneUsageDescription', 'UIBackgroundModes'])(
  'rejects the Info.plist key %s',
  key => {
    const info = { RCTAsyncStorageExcludeFromBackup: true, [key]: 'value' };

    expect(checkInfoPlist(info)).toEqual([expect.stringContaining(key)]);
  },
);

it('rejects an Info.plist that lets iCloud back up AsyncStorage', () => {
  expect(checkInfoPlist({ RCTAsyncStorageExcludeFromBackup: false })).toHaveLength(1);
});

it('rejects a privacy manifest that declares tracking', () => {
  expect(checkPrivacyManifest({ ...PRIVACY_MANIFEST, NSPrivacyTracking: true }, [])).toHaveLength(
    1,
  );
});

it("rejects a privacy manifest that omits a library's required-reason API", () => {
  const libraryManifest = {
    NSPrivacyAccessedAPITypes: [{ NSPrivacyAccessedAPIType: 'DiskSpace' }],
  };

  expect(checkPrivacyManifest(PRIVACY_MANIFEST, [libraryManifest])).toEqual([
    expect.stringContaining('DiskSpace'),
  ]);
});
