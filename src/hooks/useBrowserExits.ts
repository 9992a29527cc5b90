/** On phones every way out of a screen goes through the navigator. See the browser's twin. */
export const useBrowserExits = (_isGuarding: boolean, _survivesReload: boolean): void => undefined
