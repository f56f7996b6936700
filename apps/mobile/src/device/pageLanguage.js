// A phone's screen reader goes by the system's language, so there is nothing to declare.
export const declareLanguage = () => {};
