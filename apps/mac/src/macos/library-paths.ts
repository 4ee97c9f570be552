export const SYSTEM_LIBRARY_PATHS = {
  coreFoundation: '/System/Library/Frameworks/CoreFoundation.framework/CoreFoundation',
  coreGraphics: '/System/Library/Frameworks/CoreGraphics.framework/CoreGraphics',
  ioKit: '/System/Library/Frameworks/IOKit.framework/IOKit',
  systemConfiguration:
    '/System/Library/Frameworks/SystemConfiguration.framework/SystemConfiguration',
  libObjc: '/usr/lib/libobjc.A.dylib',
  libSystem: '/usr/lib/libSystem.B.dylib',
}

export type LibraryPaths = typeof SYSTEM_LIBRARY_PATHS
