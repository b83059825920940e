import { fileForm } from '../../samples/localClient.js';

export default function accessCases({ vehicle }) {
  const ownerOnly = (method, path, body) => ({
    route: `${method} /vehicles/:id/${path}`,
    url: `/vehicles/${vehicle.id}/${path}`,
    body,
    stranger: 404,
    driver: 404,
  });
  return [
    ownerOnly('POST', 'import', fileForm('Date,Description\n2026-03-05,Oil\n', 'history.csv')),
    ownerOnly('GET', 'history.csv'),
    ownerOnly('GET', 'history.pdf'),
  ];
}
