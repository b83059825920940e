export default ({ document }) => [
  { route: 'POST /paper-readings', body: { text: 'Bima itaisha 04/06/2027' }, stranger: 200 },
  {
    route: 'POST /paper-readings',
    body: { fileUrl: document.fileUrl },
    stranger: 404,
    driver: 200,
  },
];
