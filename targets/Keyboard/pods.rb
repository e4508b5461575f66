# Bare React Native. A second call of use_native_modules! would overwrite the list that the app's codegen reads.
use_react_native!(
  :path => File.dirname(`node --print "require.resolve('react-native/package.json')"`),
  :app_path => "#{Pod::Config.instance.installation_root}/..",
)

pod 'KeyboardReact', :path => '../targets/KeyboardReact'
