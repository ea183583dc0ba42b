import { z } from 'zod';
import { unfinishedWalk } from '../state/walkRecorder';
import { isDeepLink } from './address';
import { PATHS, TABS } from './routes';

const LAST_ROUTE = 'seen/route';

const hasItsParams = ({ name, params }) =>
  (PATHS[name].match(/:\w+/g) ?? []).every((param) => params?.[param.slice(1)]);

const routeShape = z.object({
  tab: z.enum(Object.keys(TABS)),
  stack: z.array(
    z
      .object({
        name: z.enum(Object.keys(PATHS)),
        params: z.record(z.string(), z.string().regex(/^[\w-]+$/)).optional(),
      })
      .refine(hasItsParams),
  ),
});

export const activeTab = ({ routes: [{ state }] }) =>
  state?.routes[state.index ?? 0].name ?? 'Home';

const stateOf = ({ tab, stack }) => ({
  routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, ...stack],
});

export const rememberRoute = ({ storage }, state) =>
  storage.write(LAST_ROUTE, {
    tab: activeTab(state),
    stack: state.routes.slice(1).map(({ name, params }) => ({ name, params })),
  });

/** Where the app opens: on an unfinished walk, or else where it was left. Undefined follows the address. */
export async function routeToResume({ storage }) {
  const last = stateOf((await storage.read(LAST_ROUTE, routeShape)) ?? { tab: 'Home', stack: [] });
  const walk = await unfinishedWalk();
  if (isDeepLink(last)) return undefined;
  return walk ? stateOf({ tab: 'Walks', stack: [] }) : last;
}
