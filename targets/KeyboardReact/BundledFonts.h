#import <UIKit/UIKit.h>

@interface UIFont (BundledFonts)

/// Makes each file in the extension's `fonts` folder a family of the same name, as expo-font does in the app.
+ (void)registerBundledFonts;

@end
