export default require.context('../../screens', true, /^\.\/yard\/\w+\.js$/);
