export default function accessCases({ vehicle }) {
  return ['money', 'money.xlsx'].map((path) => ({
    route: `GET /vehicles/:id/${path}`,
    url: `/vehicles/${vehicle.id}/${path}`,
    stranger: 404,
    driver: 404,
  }));
}
