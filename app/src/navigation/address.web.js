import { getPathFromState } from '@react-navigation/native';
import { PATHS, TABS } from './routes';

const tabPaths = Object.fromEntries(Object.entries(TABS).map(([name, { path }]) => [name, path]));

export const linking = {
  prefixes: [],
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: tabPaths }, ...PATHS } },
};

/** Whether the address asks for a screen other than the one to resume. */
export const isDeepLink = (resumed) =>
  !['/', getPathFromState(resumed, linking.config)].includes(location.pathname);

export const forgetAddress = () => history.replaceState(null, '', '/');
