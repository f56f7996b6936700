import { createContext, useContext } from 'react';

export const LiveContext = createContext(null);

/** `{connection, chat, photos}`: the signed-in account's socket, and the chat that runs on it. */
export const useLive = () => useContext(LiveContext);
