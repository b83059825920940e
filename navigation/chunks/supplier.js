export default require.context('../../screens', true, /^\.\/supplier\/\w+\.js$/);
