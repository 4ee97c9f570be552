// dev/ imports both the Mac app and React Native, and each has its own type for setTimeout. The later
// declaration wins, so this file, which is compiled first, loads React Native's before Node's.
import 'react-native'
