#pragma once

#include <ReactCommon/TurboModule.h>

#include <functional>
#include <optional>
#include <string>
#include <vector>

/// The native module behind `src/keyboard/host/systemHost.ios.ts`. It has no spec because React Native's code
/// generator cannot return an ArrayBuffer.
class ShellModule : public facebook::react::TurboModule {
 public:
  static constexpr const char *kName = "KeyboardShell";

  using Text = std::optional<std::string>;
  using Reply = std::function<void(Text failure, Text result)>;
  using Handler = std::function<void(const std::string &method, const std::vector<std::string> &arguments, Reply reply)>;

  ShellModule(std::shared_ptr<facebook::react::CallInvoker> jsInvoker, std::string dataFolder, Handler handler);

  /// May be called from any thread.
  void emit(const std::string &event, const std::string &json);

 private:
  using Runtime = facebook::jsi::Runtime;
  using Value = facebook::jsi::Value;

  static Value request(Runtime &runtime, TurboModule &base, const Value *arguments, size_t count);
  static Value mapAsset(Runtime &runtime, TurboModule &base, const Value *arguments, size_t count);

  std::string dataFolder_;
  Handler handler_;
};
