export default ({ vehicle }) => [
  { route: 'GET /calendar.ics', stranger: 200 },
  {
    route: 'GET /calendar.ics',
    url: `/calendar.ics?vehicleId=${vehicle.id}`,
    stranger: 404,
    driver: 200,
  },
];
