import { ROLES } from '../../domain/roles.js';
import { screens } from '../../navigation/registry.js';

const PARAM = /\/:(\w+)(\??)/g;

/** A param that `params` leaves out takes the record of its name: `vehicleId` is `:vehicle`. */
function addressOf(path, params) {
  const query = { ...params };
  const filled = `/${path}`.replace(PARAM, (_, name, optional) => {
    delete query[name];
    if (name in params) return `/${params[name]}`;
    return optional ? '' : `/:${name.replace(/Id$/, '')}`;
  });
  const pairs = Object.entries(query).map((pair) => pair.join('='));
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}

function stopsOf({ name, path, folder, when, screens: nested = {}, tour = {} }) {
  const { as: visitor = when ?? (ROLES.includes(folder) ? folder : 'owner'), ...params } = tour;
  const inner = Object.entries(nested).filter(([, innerPath]) => innerPath);
  return [
    { visitor, screen: name, path: addressOf(path, params) },
    ...inner.map(([innerName, innerPath]) => ({
      visitor,
      screen: `${name}/${innerName}`,
      path: addressOf(`${path}/${innerPath}`, params),
    })),
  ];
}

/** Every screen, with who opens it and where. Each `:name` is one of `prepareTour`'s records. */
export const STOPS = screens.flatMap(stopsOf);
