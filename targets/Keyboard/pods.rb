# Bare React Native. A second call of use_native_modules! would overwrite the list that the app's codegen reads.
use_react_native!(
  :path => File.dirname(`node --print "require.resolve('react-native/package.json')"`),
  :app_path => "#{Pod::Config.instance.installation_root}/..",
)

# Expo asks for some of React Native's pods as modules, in the app's target only. CocoaPods builds each pod once, and
# drops the module where two targets disagree, which leaves Expo's Swift without it.
app_target = current_target_definition.parent.children.first
app_target.to_hash.dig('use_modular_headers', 'for_pods').each do |name|
  current_target_definition.set_use_modular_headers_for_pod(name, true)
end

pod 'KeyboardReact', :path => '../targets/KeyboardReact'
