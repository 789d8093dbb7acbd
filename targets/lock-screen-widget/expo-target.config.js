/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'LockScreenWidget',
  displayName: 'Duskline',
  bundleIdentifier: '.lock-screen-widget',
  // The plugin's default is 18.0, which would hide the display on older phones.
  deploymentTarget: '16.4',
};
