export default require.context('../../screens', true, /^\.\/responder\/\w+\.js$/);
