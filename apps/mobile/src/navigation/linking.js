import { createURL } from 'expo-linking';
import { pendingLink } from '../device/links';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** `/app/chats/ID` in a browser, `ilson://app/chats/ID` on a phone. */
export const linking = {
  prefixes: [createURL('/')],
  getInitialURL: pendingLink,
  config: {
    path: 'app',
    // A screen opened by a link has the tabs under it, so there is always a way back.
    initialRouteName: 'Tabs',
    screens: { Tabs: { path: '', screens: pathsOf(TAB_ROUTES) }, ...pathsOf(STACK_ROUTES) },
  },
};
