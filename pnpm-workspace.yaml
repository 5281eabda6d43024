packages:
  - apps/*
  - packages/*
  - services/*
  - bench
  - e2e

onlyBuiltDependencies:
  - argon2
  - better-sqlite3
  - esbuild

ignoredBuiltDependencies:
  - '@firebase/util'
  - protobufjs

peerDependencyRules:
  allowedVersions:
    # It names an old major version, and draws correctly with this one.
    react-native-svg-charts>react-native-svg: '15'
