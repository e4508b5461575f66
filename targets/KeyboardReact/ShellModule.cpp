#include "ShellModule.h"

#include <fcntl.h>
#include <react/bridging/Function.h>
#include <sys/mman.h>
#include <unistd.h>

using namespace facebook;

namespace {

/// A file mapped read-only. Its pages stay clean, so they do not count against the extension's memory limit.
class MappedFile : public jsi::MutableBuffer {
 public:
  explicit MappedFile(const std::string &path)
  {
    int file = open(path.c_str(), O_RDONLY);
    if (file >= 0) {
      size_ = static_cast<size_t>(lseek(file, 0, SEEK_END));
      address_ = mmap(nullptr, size_, PROT_READ, MAP_PRIVATE, file, 0);
      close(file);
    }
  }

  ~MappedFile() override
  {
    if (isMapped()) {
      munmap(address_, size_);
    }
  }

  bool isMapped() const { return address_ != MAP_FAILED; }
  size_t size() const override { return size_; }
  uint8_t *data() override { return static_cast<uint8_t *>(address_); }

 private:
  void *address_ = MAP_FAILED;
  size_t size_ = 0;
};

jsi::Value toValue(jsi::Runtime &runtime, const ShellModule::Text &text)
{
  return text ? jsi::Value(jsi::String::createFromUtf8(runtime, *text)) : jsi::Value::null();
}

} // namespace

ShellModule::ShellModule(std::shared_ptr<react::CallInvoker> jsInvoker, std::string dataFolder, Handler handler)
    : TurboModule(kName, std::move(jsInvoker)), dataFolder_(std::move(dataFolder)), handler_(std::move(handler))
{
  methodMap_["request"] = MethodMetadata{3, &ShellModule::request};
  methodMap_["mapAsset"] = MethodMetadata{1, &ShellModule::mapAsset};
}

void ShellModule::emit(const std::string &event, const std::string &json)
{
  emitDeviceEvent(event, [json](Runtime &runtime, std::vector<Value> &arguments) {
    arguments.push_back(toValue(runtime, json));
  });
}

jsi::Value ShellModule::request(Runtime &runtime, TurboModule &base, const Value *arguments, size_t)
{
  auto &self = static_cast<ShellModule &>(base);
  jsi::Array list = arguments[1].asObject(runtime).asArray(runtime);
  std::vector<std::string> values;
  for (size_t index = 0; index < list.size(runtime); index++) {
    values.push_back(list.getValueAtIndex(runtime, index).asString(runtime).utf8(runtime));
  }
  react::AsyncCallback<> done(runtime, arguments[2].asObject(runtime).asFunction(runtime), self.jsInvoker_);
  self.handler_(arguments[0].asString(runtime).utf8(runtime), values, [done](Text failure, Text result) {
    // Holding `done` until then lets JavaScript's own thread release the function.
    done.call([done, failure, result](Runtime &jsRuntime, jsi::Function &callback) {
      callback.call(jsRuntime, toValue(jsRuntime, failure), toValue(jsRuntime, result));
    });
  });
  return Value::undefined();
}

jsi::Value ShellModule::mapAsset(Runtime &runtime, TurboModule &base, const Value *arguments, size_t)
{
  std::string name = arguments[0].asString(runtime).utf8(runtime);
  auto file = std::make_shared<MappedFile>(static_cast<ShellModule &>(base).dataFolder_ + name);
  if (!file->isMapped()) {
    throw jsi::JSError(runtime, "Cannot map " + name);
  }
  return jsi::ArrayBuffer(runtime, std::move(file));
}
