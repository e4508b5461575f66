export { Fingers } from './Fingers'
export { Keyboard } from './Keyboard'
