/** React Native reports no keys outside a text field. Every shortcut also has a button. */
export function useShortcuts(_shortcuts: Partial<Record<string, () => void>>) {}
