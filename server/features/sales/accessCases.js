export default ({ vehicle }) => {
  const refused = { url: `/vehicles/${vehicle.id}/sale`, stranger: 404, manager: 404 };
  const offer = { kind: 'sale', subjectId: vehicle.id, email: 'buyer@example.com' };
  return [
    { route: 'POST /vehicles/:id/sale', body: {}, ...refused },
    { route: 'DELETE /vehicles/:id/sale', ...refused },
    { route: 'POST /invitations', body: offer, stranger: 404, manager: 404 },
  ];
};
