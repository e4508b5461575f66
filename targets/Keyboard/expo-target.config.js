/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'keyboard',
  // The Podfile names its target after this folder, so the two must match.
  name: 'Keyboard',
  displayName: config.name,
  deploymentTarget: '16.4',
  entitlements: {
    'com.apple.security.application-groups': config.ios?.entitlements?.['com.apple.security.application-groups'],
  },
})
