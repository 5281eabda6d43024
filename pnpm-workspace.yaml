packages:
  - apps/*
  - packages/*
  - services/*
  - e2e
  - bench

onlyBuiltDependencies:
  - argon2
  - better-sqlite3
  - esbuild

ignoredBuiltDependencies:
  - '@firebase/util'
  - protobufjs

peerDependencyRules:
  allowedVersions:
    react-native-svg-charts>react-native-svg: '15'
