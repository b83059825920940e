export default require.context('../../screens', true, /^\.\/driver\/\w+\.js$/);
