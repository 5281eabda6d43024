packages:
  - apps/*
  - packages/*
  - services/*
  - e2e

onlyBuiltDependencies:
  - argon2
  - better-sqlite3
  - esbuild
