import get from 'lodash/get';
import pick from 'lodash/pick';
import { SCREENS } from './screens';
import { TAB_DEFINITIONS } from './tabs/tab-definitions';

export interface StackRoute {
  name: string;
  params?: object;
}

const DEFINITIONS_BY_NAME = Object.fromEntries(SCREENS);

function getParentName(name: string): string {
  if (name === 'TreeTabs' || name in TAB_DEFINITIONS) return 'Trees';
  const { parent, path } = DEFINITIONS_BY_NAME[name];
  return parent ?? (path.includes(':treeId') ? 'Tree' : 'Trees');
}

/** Returns undefined when `params` lacks a parameter of the screen's path. */
function createRoute(name: string, params: object): StackRoute | undefined {
  if (name in TAB_DEFINITIONS)
    return { name: 'TreeTabs', params: { ...pick(params, 'treeId'), screen: name } };
  const paramNames = Array.from(
    DEFINITIONS_BY_NAME[name].path.matchAll(/:(\w+)/g),
    (match) => match[1],
  );
  const hasParams = paramNames.every((paramName) => get(params, paramName) !== undefined);
  return hasParams ? { name, params: pick(params, paramNames) } : undefined;
}

/** Returns the stack that ends in `route`, from Trees upwards. */
export function addParentRoutes(route: StackRoute): StackRoute[] {
  const routes = [route];
  let { name } = route;
  while (name !== 'Trees') {
    name = getParentName(name);
    const parentRoute = createRoute(name, route.params ?? {});
    if (parentRoute) routes.unshift(parentRoute);
  }
  return routes;
}
