const files = require('./firebaseFiles')

// Firebase's native code fails to build or start without its service file, so
// it is linked only on a platform that has one.
const platforms = {
  ...(!files.android && { android: null }),
  ...(!files.ios && { ios: null }),
}

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
}
