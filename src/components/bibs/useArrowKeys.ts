/** React Native reports no keys. A phone's keyboard reaches the buttons instead. See the browser's twin. */
export const useArrowKeys = (_onStep: (step: number) => void): void => undefined
