// dev/ imports both the Mac app and React Native, which each declare the timer functions. This file
// is compiled first, so that Node's declarations take precedence.
/// <reference types="node" />
