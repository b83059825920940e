export default require.context('../../screens', true, /^\.\/admin\/\w+\.js$/);
