import { withXcodeProjectBeta } from '@bacons/apple-targets/build/with-bacons-xcode'
import { PBXFileReference, PBXNativeTarget, PBXShellScriptBuildPhase, type XcodeProject } from '@bacons/xcode'
import { type ConfigPlugin, withPlugins, withPodfile } from 'expo/config-plugins'

const TARGET = 'Keyboard'
const PACK_PHASE = 'Pack the keyboard'
const SHARED_SOURCE = '../modules/keyboard/ios/Container.swift'

const PACK_SCRIPT = `set -e
source "$PROJECT_DIR/.xcode.env"
if [ -f "$PROJECT_DIR/.xcode.env.local" ]; then source "$PROJECT_DIR/.xcode.env.local"; fi
cd "$PROJECT_DIR/.."
"$NODE_BINARY" --import tsx scripts/native/pack.ts ios "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
`

const POST_INSTALL = 'post_install do |installer|\n'
const ALLOW_APP_API = `    # CocoaPods holds an extension's pods to the extension API, but React Native names sharedApplication.
    installer.pods_project.targets.flat_map(&:build_configurations).each do |build|
      build.build_settings['APPLICATION_EXTENSION_API_ONLY'] = 'NO'
    end
`

function completeTarget(project: XcodeProject, appGroup: string): void {
  const { targets, mainGroup } = project.rootObject.props
  const target = targets.find((candidate) => candidate.props.name === TARGET)
  if (!target || !PBXNativeTarget.is(target)) throw new Error(`The Xcode project has no ${TARGET} target.`)

  for (const { props } of target.props.buildConfigurationList.props.buildConfigurations) {
    Object.assign(props.buildSettings, { APP_GROUP: appGroup, ENABLE_USER_SCRIPT_SANDBOXING: 'NO' })
  }
  if (target.props.buildPhases.some((phase) => phase.getDisplayName() === PACK_PHASE)) return

  target.createBuildPhase(PBXShellScriptBuildPhase, {
    name: PACK_PHASE,
    shellPath: '/bin/bash',
    shellScript: PACK_SCRIPT,
    alwaysOutOfDate: 1,
  })
  const fileRef = PBXFileReference.create(project, { path: SHARED_SOURCE, sourceTree: 'SOURCE_ROOT' })
  mainGroup.props.children.push(fileRef)
  target.getSourcesBuildPhase().ensureFile({ fileRef })
  // Xcode would copy any other file of the target's folder into the extension.
  target.props.fileSystemSynchronizedGroups?.[0].props.exceptions?.[0].props.membershipExceptions?.push('pods.rb')
}

/** Adds the extension in `targets/Keyboard`, and the app group that it shares with the app. */
const withIosKeyboard: ConfigPlugin<{ appGroup: string }> = (config, { appGroup }) => {
  config.ios = {
    ...config.ios,
    entitlements: { ...config.ios?.entitlements, 'com.apple.security.application-groups': [appGroup] },
    infoPlist: { ...config.ios?.infoPlist, AppGroup: appGroup },
  }
  config = withPodfile(config, (mod) => {
    const { contents } = mod.modResults
    if (!contents.includes(POST_INSTALL)) throw new Error('The Podfile has no post_install block to extend.')
    if (!contents.includes(ALLOW_APP_API)) {
      mod.modResults.contents = contents.replace(POST_INSTALL, () => POST_INSTALL + ALLOW_APP_API)
    }
    return mod
  })
  // Mods run last to first, so this one sees the target that the next makes.
  config = withXcodeProjectBeta(config, (mod) => {
    completeTarget(mod.modResults, appGroup)
    return mod
  })
  return withPlugins(config, ['@bacons/apple-targets'])
}

export default withIosKeyboard
