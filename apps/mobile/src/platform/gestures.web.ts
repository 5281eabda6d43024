// A browser's gestures need no root, so their library can load with the sheets.
export { Fragment as GestureRoot } from 'react'
