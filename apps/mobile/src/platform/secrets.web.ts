// A browser has no keychain; its storage is kept to this server's pages.
export { default as secrets } from '@react-native-async-storage/async-storage'
