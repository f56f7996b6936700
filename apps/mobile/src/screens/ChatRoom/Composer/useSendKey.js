// On a phone, Return starts a new line and only the button sends.
export function useSendKey() {}
