/** What a phone build may declare. Anything new needs a use, and a line in docs/privacy.md. */

export const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'POST_PROMOTED_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
  'WAKE_LOCK',
];

export const ANDROID_COMPONENTS_EXPORTED = [
  '.MainActivity',
  // react-native-notify-kit's: one hears a system broadcast, the other a tap on a notification.
  'app.notifee.core.AlarmPermissionBroadcastReceiver',
  'app.notifee.core.NotificationReceiverActivity',
];

/** Besides the CFBundle keys, which only name the app. */
export const INFO_PLIST_KEYS = [
  'CADisableMinimumFrameDurationOnPhone',
  'ExpoWidgetsAppGroupIdentifier',
  'ExpoWidgets_EnablePushNotifications',
  'ITSAppUsesNonExemptEncryption',
  'LSMinimumSystemVersion',
  'LSRequiresIPhoneOS',
  'NSAppTransportSecurity',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSSupportsLiveActivities',
  'NSSupportsLiveActivitiesFrequentUpdates',
  'RCTMetroPort',
  'UIApplicationSceneManifest',
  'UIBackgroundModes',
  'UILaunchStoryboardName',
  'UIRequiredDeviceCapabilities',
  'UIRequiresFullScreen',
  'UIStatusBarStyle',
  'UISupportedInterfaceOrientations',
  'UISupportedInterfaceOrientations~ipad',
  'UIUserInterfaceStyle',
  'UIViewControllerBasedStatusBarAppearance',
];
