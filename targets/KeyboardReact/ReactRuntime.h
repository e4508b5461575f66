#import <UIKit/UIKit.h>

NS_ASSUME_NONNULL_BEGIN

/// Settles a request's promise. Call it once, from any thread.
typedef void (^ShellReply)(NSString *_Nullable failure, NSString *_Nullable result);

/// Receives each request from JavaScript on the main thread, in order.
typedef void (^ShellHandler)(NSString *method, NSArray<NSString *> *arguments, ShellReply reply);

/// React Native running the keyboard bundle. Make one for the life of the process.
@interface ReactRuntime : NSObject

@property (nonatomic, readonly) UIView *view;

- (instancetype)initWithHandler:(ShellHandler)handler NS_SWIFT_NAME(init(handler:));
- (void)sendEvent:(NSString *)event json:(NSString *)json NS_SWIFT_NAME(send(event:json:));

@end

NS_ASSUME_NONNULL_END
