export default require.context('../../screens', true, /^\.\/(owner|account)\/\w+\.js$/);
