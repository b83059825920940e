export default require.context('../../screens', true, /^\.\/(garage|mechanic)\/\w+\.js$/);
