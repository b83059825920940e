export default function accessCases({ vehicle }) {
  const ownerOnly = (method, path) => ({
    route: `${method} /vehicles/:id/${path}`,
    url: `/vehicles/${vehicle.id}/${path}`,
    stranger: 404,
    driver: 404,
  });
  return [ownerOnly('GET', 'history.csv'), ownerOnly('GET', 'history.pdf')];
}
